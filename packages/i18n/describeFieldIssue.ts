import { i18n } from "./i18n";

/** The fields of a zod issue that the message depends on. */
type FieldIssue = {
  code?: string;
  origin?: unknown;
  expected?: unknown;
  minimum?: unknown;
  maximum?: unknown;
};

const t = i18n.getFixedT(null, "common");

/** Returns the message shown beside a form field: it names the field and the limit that failed. */
export function describeFieldIssue(
  issue: FieldIssue,
  field: string = t("validation.defaultField"),
  formatLimit: (limit: number) => string = String,
): string {
  const isText = issue.origin === "string";
  if (issue.code === "too_big") {
    const limit = formatLimit(Number(issue.maximum));
    return t(isText ? "validation.tooLong" : "validation.tooLarge", { field, limit });
  }
  if (issue.code === "too_small") {
    if (isText && issue.minimum === 1) return t("validation.required", { field });
    const limit = formatLimit(Number(issue.minimum));
    return t(isText ? "validation.tooShort" : "validation.tooSmall", { field, limit });
  }
  const isNumeric = issue.expected === "number" || issue.expected === "int";
  return t(isNumeric ? "validation.notInteger" : "validation.invalid", { field });
}
