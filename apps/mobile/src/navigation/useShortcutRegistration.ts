import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../hooks/useServices";

export function useShortcutRegistration(): void {
  const { t } = useTranslation();
  const { appShortcuts } = useServices();

  useEffect(() => {
    appShortcuts.setShortcuts([
      { id: "focus", title: t("sections.focus") },
      { id: "checkIn", title: t("sections.checkIns") },
      { id: "wins", title: t("sections.wins") },
    ]);
  }, [appShortcuts, t]);
}
