import { selectIsPermissionDenied } from "@ringlet/store/reminders/reminderSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../hooks/storeHooks";
import { useServices } from "../../../hooks/useServices";
import { Banner } from "../display/Banner";

/** Shown from a refusal or revocation of notification permission until it is granted. */
export function PermissionBanner() {
  const { t } = useTranslation("reminders");
  const { externalLinks } = useServices();
  const isPermissionDenied = useAppSelector(selectIsPermissionDenied);

  if (!isPermissionDenied) return null;
  return (
    <Banner
      message={t("permission.denied")}
      action={{ label: t("permission.openSettings"), onPress: externalLinks.openSystemSettings }}
    />
  );
}
