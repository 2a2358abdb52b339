import {
  Button,
  Circle,
  HStack,
  Image,
  ProgressView,
  Text,
  VStack,
  ZStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  buttonStyle,
  clipped,
  containerBackground,
  contentShape,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  offset,
  padding,
  progressViewStyle,
  shapes,
  strokeBorder,
  tint,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { ItemContent } from "@ringlet/i18n/describeWidgetDay";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { IosWidgetProps } from "./widgetTimeline";

/** The runtime merges the result of `onPress` into the props of the visible timeline entry. */
type PropChanges = Partial<IosWidgetProps>;
type Props = IosWidgetProps | { theme?: undefined };

/** Babel turns this function into source text, so it can reference only @expo/ui and built-ins. */
export function IosWidget(entryProps: Props, environment: WidgetEnvironment) {
  "widget";
  // WidgetKit renders its placeholder with empty props.
  if (!entryProps.theme) {
    return <Image systemName="target" modifiers={[containerBackground("clear", "widget")]} />;
  }
  const props = entryProps;
  const { items, moods, doneCount, totalCount, notice, theme, fonts } = props;
  const colors = theme[environment.colorScheme ?? "light"];
  const isLarge = environment.widgetFamily === "systemLarge";
  const rowIndexes = isLarge ? [0, 1, 2, 3] : [0, 1];
  const pageSize = 2 * rowIndexes.length;
  const pageCount = Math.ceil(items.length / pageSize);
  const hasPendingItem = items.some((item) => item.count < item.requiredCount);
  const fillParent = frame({ maxWidth: Infinity, maxHeight: Infinity });
  // A tinted home screen keeps only the alpha channel, so an opaque fill would hide its content.
  const fillAlpha = environment.widgetRenderingMode === "fullColor" ? "FF" : "26";

  function createActionFields() {
    const now = new Date();
    const dateParts = [now.getFullYear(), now.getMonth() + 1, now.getDate()];
    const date = dateParts.map((part) => String(part).padStart(2, "0")).join("-");
    return { id: `${now.getTime()}-${Math.random().toString(36).slice(2)}`, date };
  }

  function incrementItem(item: ItemContent): PropChanges {
    const count = item.count + 1;
    const action = { type: "incrementCompletion", itemId: item.id } as const;
    return {
      items: items.map((other) => (other.id === item.id ? { ...item, count } : other)),
      doneCount: count === item.requiredCount ? doneCount + 1 : doneCount,
      queue: props.queue.concat({ ...action, ...createActionFields() }),
    };
  }

  function selectMood({ mood }: IosWidgetProps["moods"][number]): PropChanges {
    return {
      moods: moods.map((option) => ({ ...option, isSelected: option.mood === mood })),
      queue: props.queue.concat({ type: "setMood", mood, ...createActionFields() }),
    };
  }

  function renderButton(
    target: string,
    label: string,
    onPress: () => PropChanges,
    child: ReactElement,
  ) {
    const modifiers = [buttonStyle("plain"), accessibilityLabel(label)];
    return (
      <Button target={target} onPress={onPress} modifiers={modifiers}>
        <ZStack modifiers={[contentShape(shapes.rectangle())]}>{child}</ZStack>
      </Button>
    );
  }

  function renderText(text: string, variant: "title" | "label", color: string) {
    return <Text modifiers={[font(fonts[variant]), foregroundStyle(color)]}>{text}</Text>;
  }

  function renderCircle(size: number, strokeColor: string, fillColor: string) {
    const border = strokeBorder({ content: strokeColor, shape: "circle", style: { lineWidth: 2 } });
    const bounds = frame({ width: size, height: size });
    return <Circle modifiers={[foregroundStyle(fillColor), border, bounds]} />;
  }

  function renderRing(size: number, progress: number, color: string, child: ReactElement) {
    return (
      <ZStack modifiers={[frame({ width: size, height: size })]}>
        <ProgressView value={progress} modifiers={[progressViewStyle("circular"), tint(color)]} />
        {child}
      </ZStack>
    );
  }

  function renderItemRing({ count, requiredCount, hue }: ItemContent) {
    const { solid } = colors.hues[hue];
    if (count === requiredCount) {
      return <Image systemName="checkmark.circle.fill" size={28} color={solid} />;
    }
    if (requiredCount === 1) return renderCircle(28, colors.outline, "clear");
    const countText = renderText(String(count), "label", colors.text);
    return renderRing(32, count / requiredCount, solid, countText);
  }

  function renderItem(item: ItemContent | undefined) {
    if (!item) return <Circle modifiers={[foregroundStyle("clear"), fillParent]} />;
    const isDone = item.count === item.requiredCount;
    const label = item.labelsByCount[item.count] ?? item.name;
    const tileModifiers = [
      padding({ horizontal: 6 }),
      frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" }),
      background(colors.surface + fillAlpha, shapes.roundedRectangle({ cornerRadius: 14 })),
      accessibilityElement(),
      accessibilityLabel(label),
    ];
    const tile = (
      <HStack spacing={6} modifiers={tileModifiers}>
        <ZStack modifiers={[frame({ width: 32 })]}>{renderItemRing(item)}</ZStack>
        {renderText(item.name, "label", isDone ? colors.textSecondary : colors.text)}
      </HStack>
    );
    return isDone ? tile : renderButton(`item-${item.id}`, label, () => incrementItem(item), tile);
  }

  function renderItemRow(rowIndex: number) {
    const itemIndex = (props.pageIndex % pageCount) * pageSize + 2 * rowIndex;
    return <HStack spacing={4}>{[items[itemIndex], items[itemIndex + 1]].map(renderItem)}</HStack>;
  }

  function renderMood(option: IosWidgetProps["moods"][number]) {
    const { mood, isSelected } = option;
    const hue = colors.hues[option.hue];
    // A mouth is a horizontal slice of a circle, and is taller the further `mood` is from 3.
    const alignment = (["top", "top", "center", "bottom", "bottom"] as const)[mood - 1];
    const mouthBounds = frame({ width: 14, height: 2 + 2 * Math.abs(mood - 3), alignment });
    const face = (
      <ZStack modifiers={[fillParent]}>
        {renderCircle(34, hue.solid, hue.tint + fillAlpha)}
        <HStack spacing={7} modifiers={[offset({ y: -4 })]}>
          {[4, 4].map((eyeSize) => renderCircle(eyeSize, hue.solid, hue.solid))}
        </HStack>
        <ZStack modifiers={[mouthBounds, clipped(), offset({ y: 6 })]}>
          {renderCircle(14, hue.solid, mood === 3 || mood === 5 ? hue.solid : "clear")}
        </ZStack>
        <ZStack modifiers={[offset({ x: 15, y: -14 })]}>
          {isSelected && <Image systemName="checkmark.circle.fill" size={14} color={colors.text} />}
        </ZStack>
      </ZStack>
    );
    const label = isSelected ? option.selectedLabel : option.label;
    return renderButton(`mood-${mood}`, label, () => selectMood(option), face);
  }

  function renderDayRing(size: number, child: ReactElement) {
    const label = props.progressTextsByDoneCount[doneCount] ?? props.title;
    return (
      <ZStack modifiers={[accessibilityElement(), accessibilityLabel(label)]}>
        {renderRing(size, doneCount / Math.max(totalCount, 1), colors.accent, child)}
      </ZStack>
    );
  }

  function renderSummary(ring: ReactElement, title: string, subtitle: string) {
    const alignment = hasPendingItem ? "leading" : "center";
    const bounds = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment });
    return (
      <HStack spacing={12} modifiers={[padding({ horizontal: 6 }), bounds]}>
        {ring}
        <VStack alignment="leading" spacing={0}>
          {renderText(title, "title", colors.text)}
          {renderText(subtitle, "label", colors.textSecondary)}
        </VStack>
      </HStack>
    );
  }

  const doneCountText = renderText(String(doneCount), "label", colors.text);
  const noticeIcon = <Image systemName={props.noticeSymbol} size={22} color={colors.accentText} />;
  const pagerIcon = (
    <ZStack modifiers={[frame({ width: 44, height: 44 })]}>
      <Image systemName="chevron.right" size={18} color={colors.textSecondary} />
    </ZStack>
  );
  const showNextPage = () => ({ pageIndex: props.pageIndex + 1 });
  const pager = pageCount > 1 && renderButton("page", props.nextPageLabel, showNextPage, pagerIcon);
  const rootModifiers = [
    padding(isLarge ? { all: 12 } : { top: 8, horizontal: 8 }),
    lineLimit(2),
    dynamicTypeSize({ max: "xxLarge" }),
    containerBackground(colors.background, "widget"),
    widgetURL(props.url),
  ];

  return (
    <VStack spacing={4} modifiers={rootModifiers}>
      {isLarge && hasPendingItem && (
        <HStack spacing={0} modifiers={[frame({ height: 56 })]}>
          {renderSummary(renderDayRing(46, doneCountText), props.title, props.dateText)}
          {pager}
        </HStack>
      )}
      {hasPendingItem
        ? rowIndexes.map(renderItemRow)
        : renderSummary(renderDayRing(60, noticeIcon), notice.title, notice.message)}
      <HStack spacing={0} modifiers={[frame({ height: moods.length > 0 ? 44 : 0 })]}>
        {!isLarge && hasPendingItem && renderDayRing(34, doneCountText)}
        {moods.map(renderMood)}
        {!isLarge && hasPendingItem && pager}
      </HStack>
    </VStack>
  );
}
