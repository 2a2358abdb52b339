import type { ReactElement } from "react";
import { GoalRow } from "../common/items/GoalRow";
import { ItemRow } from "../common/items/ItemRow";
import { DoneCheckInRow } from "./DoneCheckInRow";
import { DoneFocusRow } from "./DoneFocusRow";
import { DoneMilestoneRow } from "./DoneMilestoneRow";
import { DoneWinRow } from "./DoneWinRow";

/** Identifies the record of one row. The row's component selects the record itself. */
export type TodayEntry = {
  type: "item" | "goal" | "milestone" | "focus" | "win" | "checkIn";
  id: string;
};

export function TodayRow({ type, id }: TodayEntry): ReactElement {
  switch (type) {
    case "item":
      return <ItemRow itemId={id} isOnToday />;
    case "goal":
      return <GoalRow goalId={id} isOnToday />;
    case "milestone":
      return <DoneMilestoneRow milestoneId={id} />;
    case "focus":
      return <DoneFocusRow />;
    case "win":
      return <DoneWinRow winId={id} />;
    case "checkIn":
      return <DoneCheckInRow />;
  }
}
