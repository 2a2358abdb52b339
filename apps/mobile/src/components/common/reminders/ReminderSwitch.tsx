import { requestReminderPermission } from "@ringlet/store/reminders/reminderPermissionThunks";
import { selectIsPermissionDenied } from "@ringlet/store/reminders/reminderSelectors";
import Bell from "lucide-react-native/icons/bell";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../../hooks/storeHooks";
import { announceMessage } from "../display/useAnnouncement";
import { SwitchRow } from "../lists/SwitchRow";

/** A switch that turns on only with notification permission. Show a `PermissionBanner` near it. */
export function ReminderSwitch({ isOn, onChange, ...content }: ComponentProps<typeof SwitchRow>) {
  const { t } = useTranslation("reminders");
  const dispatch = useAppDispatch();
  // An open form can still hold `isOn` after permission is revoked.
  const isPermissionDenied = useAppSelector(selectIsPermissionDenied);

  async function handleChange(isRequestedOn: boolean) {
    if (isRequestedOn && !(await dispatch(requestReminderPermission()))) {
      announceMessage(t("permission.denied"));
      return;
    }
    onChange(isRequestedOn);
  }

  return (
    <SwitchRow
      icon={Bell}
      {...content}
      isOn={isOn && !isPermissionDenied}
      onChange={handleChange}
    />
  );
}
