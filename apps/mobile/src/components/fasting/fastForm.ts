import { toDateTime, toLocalDate, toLocalTime, toTimestamp } from "@ringlet/domain/dates/localDate";
import type { FastDraft, FastIssue } from "@ringlet/domain/fasting/fastDraft";
import type { Fast } from "@ringlet/domain/fasting/fastSchema";
import { localDateSchema, localTimeSchema } from "@ringlet/domain/records/fieldSchemas";
import { i18n } from "@ringlet/i18n/i18n";
import { z } from "zod";

const t = i18n.getFixedT(null, "fasting");

const dateAndTimeSchema = z.object({
  date: localDateSchema.nullable(),
  time: localTimeSchema.nullable(),
});
type DateAndTime = z.infer<typeof dateAndTimeSchema>;

const fieldsSchema = z.object({ start: dateAndTimeSchema, end: dateAndTimeSchema });
export type FastFormValues = z.infer<typeof fieldsSchema>;

/** A new fast has empty fields, since default times would suggest a duration. */
export function getFastFormValues(fast: Fast | null): FastFormValues {
  return { start: splitDateTime(fast?.startAt), end: splitDateTime(fast?.endAt) };
}

export function createFastFormSchema(
  fast: Fast | null,
  getIssue: (draft: FastDraft) => FastIssue | null,
) {
  return fieldsSchema.transform(({ start, end }, context): FastDraft => {
    function rejectField(name: keyof FastFormValues, issue: FastIssue | "incomplete") {
      context.addIssue({ code: "custom", path: [name], message: t(`issues.${issue}`) });
      return z.NEVER;
    }

    const startAt = joinDateTime(start, fast?.startAt);
    const endAt = joinDateTime(end, fast?.endAt);
    if (startAt === null) return rejectField("start", "incomplete");
    if (endAt === null && (end.date || end.time)) return rejectField("end", "incomplete");

    const draft = { id: fast?.id, startAt, endAt };
    const issue = getIssue(draft);
    return issue ? rejectField(issue === "startInFuture" ? "start" : "end", issue) : draft;
  });
}

function splitDateTime(dateTime: string | null | undefined): DateAndTime {
  if (!dateTime) return { date: null, time: null };
  return { date: toLocalDate(dateTime), time: toLocalTime(dateTime) };
}

/** An unchanged `storedDateTime` keeps its seconds, and its offset in an hour that occurs twice. */
function joinDateTime({ date, time }: DateAndTime, storedDateTime: string | null | undefined) {
  if (date === null || time === null) return null;
  const stored = splitDateTime(storedDateTime);
  if (storedDateTime && stored.date === date && stored.time === time) return storedDateTime;
  return toDateTime(toTimestamp(date, time));
}
