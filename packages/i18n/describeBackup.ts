import type { BackupFailureReason } from "@ringlet/domain/backup/backupError";
import { toLocalDate, toLocalTime } from "@ringlet/domain/dates/localDate";
import type { Formatters } from "./formatters";
import { i18n } from "./i18n";

const t = i18n.getFixedT(null, "backup");

export function describeBackupTime(createdAt: string, formatters: Formatters): string {
  return t("dateTime", {
    date: formatters.formatDate(toLocalDate(createdAt), "dayMonthYear"),
    time: formatters.formatTime(toLocalTime(createdAt)),
  });
}

export function describeBackupSize(sizeBytes: number, { formatNumber }: Formatters): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1000) return t("size.kilobytes", { size: formatNumber(kilobytes) });
  const megabytes = Number((kilobytes / 1024).toFixed(1));
  return t("size.megabytes", { size: formatNumber(megabytes) });
}

export function describeBackupFailure(reason: BackupFailureReason): string {
  if (reason === "unknown" || reason === "tooLarge") return t(`failure.${reason}`);
  return t("failure.withCause", { cause: t(`failure.causes.${reason}`) });
}
