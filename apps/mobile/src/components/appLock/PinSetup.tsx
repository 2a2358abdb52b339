import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppLock } from "../common/appLock/useAppLock";
import { PinEntry } from "./PinEntry";

/** Asks for a new PIN twice, and saves it when both entries match. */
export function PinSetup({ message, onSave }: { message: string; onSave?(): void }) {
  const { t } = useTranslation("appLock");
  const appLock = useAppLock();
  const [firstPin, setFirstPin] = useState<string | null>(null);

  async function handleSubmit(pin: string) {
    if (firstPin === null) {
      setFirstPin(pin);
      return null;
    }
    if (pin !== firstPin) {
      setFirstPin(null);
      return t("setup.mismatch");
    }
    await appLock.setPin(pin);
    onSave?.();
    return null;
  }

  return (
    <PinEntry
      title={t(firstPin === null ? "setup.title" : "setup.repeatTitle")}
      message={firstPin === null ? message : t("setup.warning")}
      onSubmit={handleSubmit}
    />
  );
}
