import type { Mood } from "@ringlet/domain/checkIns/checkInSchema";
import { APP_LINKS } from "@ringlet/domain/links/appLinks";
import type { ClickActionProps } from "react-native-android-widget";
import { z } from "zod";

type ClickData = {
  /** The page to draw after the click. */
  pageIndex: number;
  /** The task handler adds the `id` and the `date`. */
  action?: { type: "incrementCompletion"; itemId: string } | { type: "setMood"; mood: Mood };
};

/** A task that is not a click has no data, and parses to the first page and no action. */
export const clickDataSchema = z
  .object({ pageIndex: z.int().min(0), action: z.looseObject({}).optional() })
  .catch({ pageIndex: 0 });

/** The library handles `OPEN_URI` natively, without starting the task. */
export const OPEN_APP_CLICK_PROPS: ClickActionProps = {
  clickAction: "OPEN_URI",
  clickActionData: { uri: APP_LINKS.today },
};

export function createTaskClickProps(clickActionData: ClickData): ClickActionProps {
  return { clickAction: "RUN_TASK", clickActionData };
}
