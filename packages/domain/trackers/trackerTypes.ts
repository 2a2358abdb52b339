import type { Hue, IconName } from "../appearance/appearanceSchema";
import type { TrackerType } from "./trackerSchema";

/** The first of `unitKeys` is the default unit. Money types default to the device's currency. */
export const TRACKER_TYPES = {
  book: { icon: "book-open", hue: "blue", unitKeys: ["page", "chapter", "book"] },
  course: { icon: "graduation-cap", hue: "violet", unitKeys: ["lesson", "module", "hour"] },
  skill: { icon: "sparkles", hue: "rose", unitKeys: ["hour", "minute", "day"] },
  certificate: { icon: "award", hue: "amber", unitKeys: ["module", "exam"] },
  saving: { icon: "piggy-bank", hue: "green", unitKeys: [] },
  payoff: { icon: "wallet", hue: "teal", unitKeys: [] },
  bucket: { icon: "compass", hue: "violet", unitKeys: [] },
} as const satisfies Record<TrackerType, { icon: IconName; hue: Hue; unitKeys: string[] }>;
