import type { ItemContent } from "@ringlet/i18n/describeWidgetDay";
import { FlexWidget } from "react-native-android-widget";
import type { Theme } from "../../theme/theme";
import { getHexColor } from "./getHexColor";
import { WidgetRing } from "./WidgetRing";
import { WidgetText } from "./WidgetText";
import { createTaskClickProps, OPEN_APP_CLICK_PROPS } from "./widgetClick";
import { drawCircle, drawDoneMark, drawRing } from "./widgetSvg";

export const COLUMN_COUNT = 2;

// A LinearLayout shares its space equally only between children whose own size is 0.
const CELL_STYLE = { flex: 1, width: 0, height: "match_parent", margin: 2 } as const;
const ROW_STYLE = { flex: 1, width: "match_parent", height: 0 } as const;

type ItemGridProps = { items: ItemContent[]; rowCount: number; pageIndex: number; theme: Theme };

export function ItemGrid({ items, rowCount, pageIndex, theme }: ItemGridProps) {
  function renderCell(item: ItemContent | undefined) {
    if (!item) return <FlexWidget style={CELL_STYLE} />;
    return <ItemTile item={item} pageIndex={pageIndex} theme={theme} />;
  }

  const startIndexes = Array.from(
    { length: rowCount },
    (_, rowIndex) => (pageIndex * rowCount + rowIndex) * COLUMN_COUNT,
  );

  return (
    <FlexWidget style={ROW_STYLE}>
      {startIndexes.map((startIndex) => (
        <FlexWidget key={startIndex} style={{ ...ROW_STYLE, flexDirection: "row" }}>
          {renderCell(items[startIndex])}
          {renderCell(items[startIndex + 1])}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

type ItemTileProps = { item: ItemContent; pageIndex: number; theme: Theme };

function ItemTile({ item, pageIndex, theme }: ItemTileProps) {
  const { id: itemId, count, requiredCount } = item;
  const isDone = count === requiredCount;
  const clickProps = isDone
    ? OPEN_APP_CLICK_PROPS
    : createTaskClickProps({ pageIndex, action: { type: "incrementCompletion", itemId } });
  const countText = !isDone && requiredCount > 1 ? `${count}/${requiredCount}` : "";
  const tone = isDone ? "textSecondary" : "text";

  return (
    <FlexWidget
      {...clickProps}
      accessibilityLabel={item.labelsByCount[count]}
      style={{
        ...CELL_STYLE,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: 8,
        borderRadius: 14,
        borderWidth: 1,
        borderColor: getHexColor(theme, "border"),
        backgroundColor: getHexColor(theme, "surface"),
      }}
    >
      <WidgetRing size={32} shapes={drawItemRing(item, theme)} text={countText} theme={theme} />
      <FlexWidget style={{ flex: 1, width: 0, marginLeft: 8 }}>
        <WidgetText text={item.name} variant="label" tone={tone} theme={theme} />
      </FlexWidget>
    </FlexWidget>
  );
}

function drawItemRing({ count, requiredCount, hue }: ItemContent, theme: Theme): string {
  const { solid, tint } = theme.hues[hue];
  if (count === requiredCount) return drawDoneMark(solid, theme);
  if (requiredCount === 1) return drawCircle("none", theme.colors.outline, 3);
  return drawRing(count / requiredCount, solid, tint, theme);
}
