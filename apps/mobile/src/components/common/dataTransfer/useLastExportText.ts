import { toLocalDate, toLocalTime } from "@ringlet/domain/dates/localDate";
import { useTranslation } from "react-i18next";
import { useAppSelector, useToday } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";

export function useLastExportText(): string {
  const { t } = useTranslation("dataTransfer");
  const { formatShortDate, formatTime } = useFormatters();
  const today = useToday();
  const lastExportAt = useAppSelector((state) => state.data.deviceState.lastExportAt);

  if (lastExportAt === null) return t("export.never");
  return t("export.last", {
    date: formatShortDate(toLocalDate(lastExportAt), today),
    time: formatTime(toLocalTime(lastExportAt)),
  });
}
