import { MAX_PIN_LENGTH } from "@ringlet/domain/appLock/lockConfigSchema";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { useLockState } from "../common/appLock/useAppLock";
import { useLockTask } from "./useLockTask";

/** Resolves to the reason why `pin` was refused, or to null when it was accepted. */
export type SubmitPin = (pin: string) => Promise<string | null>;

export function usePinEntry(submitPin: SubmitPin) {
  const { t } = useTranslation("appLock");
  const { haptics } = useServices();
  const { lockoutSeconds } = useLockState();
  const { isBusy, runTask } = useLockTask();
  const [pin, setPin] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isLockedOut = lockoutSeconds > 0;

  useEffect(() => {
    if (!isLockedOut) setErrorMessage(null);
  }, [isLockedOut]);

  function handleDigit(digit: string) {
    haptics.playEffect("soft");
    setErrorMessage(null);
    setPin((digits) => (digits + digit).slice(0, MAX_PIN_LENGTH));
  }

  function handleBackspace() {
    setPin((digits) => digits.slice(0, -1));
  }

  function handleSubmit() {
    runTask(async () => {
      // Hashing blocks the JS thread, so the busy state is rendered first.
      await new Promise((resolve) => requestAnimationFrame(resolve));
      setErrorMessage(await submitPin(pin).catch(() => t("failure")));
      setPin("");
    });
  }

  return {
    digitCount: pin.length,
    errorMessage: isLockedOut ? t("pin.lockedOut") : errorMessage,
    lockoutSeconds,
    isLockedOut,
    isBusy,
    handleDigit,
    handleBackspace,
    handleSubmit,
  };
}
