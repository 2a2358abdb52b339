import type { Goal } from "@ringlet/domain/goals/goalSchema";
import { selectSupportingHabitIds } from "@ringlet/store/goals/goalSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { ItemRow } from "../common/items/ItemRow";
import { SectionHeading } from "../common/layout/SectionHeading";
import { RowGroup } from "../common/lists/RowGroup";

export function SupportingHabits({ goal }: { goal: Goal }) {
  const { t } = useTranslation("goals");
  const habitIds = useAppSelector((state) => selectSupportingHabitIds(state, goal));

  if (habitIds.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("supportingHabits")} />
      <RowGroup>
        {habitIds.map((habitId) => (
          <ItemRow key={habitId} itemId={habitId} />
        ))}
      </RowGroup>
    </>
  );
}
