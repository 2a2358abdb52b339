import { useTranslation } from "react-i18next";
import { useAppLock } from "../common/appLock/useAppLock";
import type { Action } from "../common/controls/Button";
import { PinEntry } from "./PinEntry";

type PinUnlockProps = {
  title: string;
  message: string;
  action?: Action;
  onUnlock?(): void | Promise<void>;
};

/** Asks for the current PIN. Attempts in Settings and on the lock screen share one count. */
export function PinUnlock({ onUnlock, ...entryProps }: PinUnlockProps) {
  const { t } = useTranslation("appLock");
  const appLock = useAppLock();

  async function handleSubmit(pin: string) {
    if (!(await appLock.unlockWithPin(pin))) return t("pin.wrong");
    await onUnlock?.();
    return null;
  }

  return <PinEntry {...entryProps} onSubmit={handleSubmit} />;
}
