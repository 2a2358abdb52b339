import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import { getItemName, isItemActive } from "@ringlet/domain/items/itemSchema";
import type { IntervalStatus } from "@ringlet/domain/items/itemStatus";
import { describeDueDate } from "@ringlet/i18n/describeItemStatus";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useItemCompletion } from "../common/items/useItemCompletion";
import { Card } from "../common/layout/Card";
import { ListRow } from "../common/lists/ListRow";
import { CompletionRing } from "../common/progress/CompletionRing";

export function DueDateCard({ status, hue }: { status: IntervalStatus; hue: Hue }) {
  const { t } = useTranslation("items");
  const formatters = useFormatters();
  const { incrementToday, decrementOnDate } = useItemCompletion();
  const { item, date, count, dueDate, lastDoneDate } = status;
  const isActive = isItemActive(item);

  function describeLastDone() {
    if (lastDoneDate === null) return t("intervalDetail.neverDone");
    const key = item.kind === "person" ? "intervalDetail.lastContact" : "intervalDetail.lastDone";
    return t(key, { date: formatters.formatShortDate(lastDoneDate, date) });
  }

  return (
    <Card className="p-1">
      <ListRow
        title={isActive ? describeDueDate(dueDate, date, formatters) : t("intervalDetail.inactive")}
        subtitle={describeLastDone()}
        trailing={
          isActive && (
            <CompletionRing
              name={getItemName(item)}
              hue={hue}
              count={count}
              requiredCount={1}
              onPress={() => incrementToday(item)}
              onUndo={() => decrementOnDate(item, date)}
            />
          )
        }
      />
    </Card>
  );
}
