import { i18n } from "./i18n";

const t = i18n.getFixedT(null, "common");

/** "45 min", "2 h" or "1 h 15 min". `totalMinutes` is rounded down. */
export function describeDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = Math.floor(totalMinutes % 60);
  if (hours === 0) return t("duration.minutes", { minutes });
  return minutes === 0
    ? t("duration.hours", { hours })
    : t("duration.hoursMinutes", { hours, minutes });
}
