import type { TodayFilter } from "@ringlet/store/today/todaySelectors";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../common/display/EmptyState";
import { RingMark } from "../common/display/RingMark";
import { AddItemButton } from "../common/items/AddItemButton";

export function TodayEmptyState({
  filter,
  isAllDone,
}: {
  filter: TodayFilter;
  isAllDone: boolean;
}) {
  const { t } = useTranslation("today");

  if (isAllDone) {
    return (
      <EmptyState
        illustration={<RingMark size={112} isComplete />}
        title={t(`allDone.${filter}.title`)}
        message={t(`allDone.${filter}.message`)}
      />
    );
  }
  return (
    <EmptyState title={t(`empty.${filter}.title`)} message={t(`empty.${filter}.message`)}>
      <AddItemButton />
    </EmptyState>
  );
}
