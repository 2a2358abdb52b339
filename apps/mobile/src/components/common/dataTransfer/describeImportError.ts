import { describeFieldIssue } from "@ringlet/i18n/describeFieldIssue";
import { i18n } from "@ringlet/i18n/i18n";
import { MAX_FILE_SIZE_MB } from "@ringlet/store/dataTransfer/fileFormat";
import { InvalidFieldError, InvalidFileError } from "@ringlet/store/dataTransfer/importError";

const t = i18n.getFixedT(null, "dataTransfer");

/** Returns null when `error` is not caused by the file's content. */
export function describeImportError(error: unknown): string | null {
  if (error instanceof InvalidFileError) {
    return t(`fileIssues.${error.issue}`, { limit: MAX_FILE_SIZE_MB });
  }
  if (error instanceof InvalidFieldError) {
    return t("import.invalidField", { detail: describeInvalidField(error) });
  }
  return null;
}

function describeInvalidField({ fieldPath, issue, schemaIssue }: InvalidFieldError): string {
  const isOutOfRange = schemaIssue?.code === "too_big" || schemaIssue?.code === "too_small";
  if (isOutOfRange) return describeFieldIssue(schemaIssue, fieldPath);
  return t(`fieldIssues.${issue}`, { field: fieldPath });
}
