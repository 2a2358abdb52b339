import type { ReactElement } from "react";
import { GoalRow } from "../common/items/GoalRow";
import { ItemRow } from "../common/items/ItemRow";
import { DoneMilestoneRow } from "./DoneMilestoneRow";

/** Identifies the record of one row. The row's component selects the record itself. */
export type TodayEntry = { type: "item" | "goal" | "milestone"; id: string };

export function TodayRow({ type, id }: TodayEntry): ReactElement {
  switch (type) {
    case "item":
      return <ItemRow itemId={id} isOnToday />;
    case "goal":
      return <GoalRow goalId={id} />;
    case "milestone":
      return <DoneMilestoneRow milestoneId={id} />;
  }
}
