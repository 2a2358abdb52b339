import type { AmountIssue } from "@ringlet/domain/trackers/parseAmount";
import {
  isBinaryTracker,
  isMoneyType,
  MAX_AMOUNT,
  type Tracker,
} from "@ringlet/domain/trackers/trackerSchema";
import type { TrackerStatus } from "@ringlet/domain/trackers/trackerStatus";
import { addAmounts, type TotalIssue } from "@ringlet/domain/trackers/trackerTotals";
import { TRACKER_TYPES } from "@ringlet/domain/trackers/trackerTypes";
import type { Formatters } from "./formatters";
import { i18n } from "./i18n";
import { joinDetails } from "./joinDetails";

const t = i18n.getFixedT(null, "trackers");

const PREFIX_UNIT = /^[A-Z]*\p{Currency_Symbol}$/u;
const UNIT_KEYS = Object.values(TRACKER_TYPES).flatMap(({ unitKeys }) => unitKeys);

export type TrackerIssue = AmountIssue | TotalIssue | "notPositive" | "unchangedTotal";

/** The number without its unit. */
export function formatAmount({ type }: Tracker, amount: number, formatters: Formatters): string {
  return isMoneyType(type) ? formatters.formatMoney(amount) : formatters.formatNumber(amount);
}

/** "£12.50", "12.50 kr" or "1 page". Only preset units have a singular form. */
export function describeAmount(tracker: Tracker, amount: number, formatters: Formatters): string {
  const number = formatAmount(tracker, amount, formatters);
  if (PREFIX_UNIT.test(tracker.unit)) return `${tracker.unit}${number}`;
  const unitKey = UNIT_KEYS.find((key) => t(`units.${key}_other`) === tracker.unit);
  const unit = unitKey ? t(`units.${unitKey}`, { count: amount }) : tracker.unit;
  return `${number} ${unit}`.trim();
}

/** "+20 pages" or "−£5". For a binary tracker, the state that the step sets. */
export function describeDelta(tracker: Tracker, delta: number, formatters: Formatters): string {
  if (isBinaryTracker(tracker)) return t(delta > 0 ? "types.bucket.reached" : "binary.reopen");
  return `${delta < 0 ? "−" : "+"}${describeAmount(tracker, Math.abs(delta), formatters)}`;
}

/** "142 of 310 pages read", "£40 of £300 saved" or, without a target, "12 hours practised". */
export function describeProgress(tracker: Tracker, total: number, formatters: Formatters): string {
  const { type, unit, target } = tracker;
  const totalText = describeAmount(tracker, total, formatters);
  if (target === null) return t(`types.${type}.progress`, { amount: totalText });
  const amount = t("fraction", {
    value: PREFIX_UNIT.test(unit) ? totalText : formatAmount(tracker, total, formatters),
    total: describeAmount(tracker, target, formatters),
  });
  return t(`types.${type}.progress`, { amount });
}

/** "168 pages to go" or "£260 left". Null without a target. */
export function describeRemaining({ tracker, total }: TrackerStatus, formatters: Formatters) {
  if (tracker.target === null) return null;
  const amount = describeAmount(tracker, addAmounts(tracker.target, -total), formatters);
  return t(`types.${tracker.type}.remaining`, { amount });
}

/** The subtitle of a tracker's row. */
export function describeTrackerStatus(status: TrackerStatus, formatters: Formatters): string {
  const { tracker, total, isReached } = status;
  if (isBinaryTracker(tracker)) return t(isReached ? "types.bucket.reached" : "binary.pending");
  if (isReached) {
    const totalText = describeAmount(tracker, total, formatters);
    return joinDetails(t(`types.${tracker.type}.reached`), totalText);
  }
  return joinDetails(
    describeProgress(tracker, total, formatters),
    tracker.type === "payoff" && describeRemaining(status, formatters),
  );
}

export function describeTrackerIssue(issue: TrackerIssue, formatters: Formatters): string {
  return t(`issues.${issue}`, { limit: formatters.formatNumber(MAX_AMOUNT) });
}
