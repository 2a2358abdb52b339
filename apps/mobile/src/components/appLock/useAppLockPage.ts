import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppLock, useLockState } from "../common/appLock/useAppLock";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";
import { useLockTask } from "./useLockTask";

type Step = "overview" | "createPin" | "unlockToDisable" | "unlockToChangePin" | "changePin";

export function useAppLockPage() {
  const { t } = useTranslation("appLock");
  const appLock = useAppLock();
  const method = useLockState().config?.method;
  const showSnackbar = useShowSnackbar();
  const { hasFailed, runTask } = useLockTask();
  const [step, setStep] = useState<Step>("overview");

  function openKeypad(keypadStep: Step) {
    // A snackbar would cover the bottom row of keys.
    showSnackbar(null);
    setStep(keypadStep);
  }

  async function toggleWithDevice(isOn: boolean) {
    const result = await appLock.unlockWithDevice(t(isOn ? "prompt.enable" : "prompt.disable"));
    if (result === "noDeviceLock") openKeypad("createPin");
    if (result === "unlocked" && !isOn) await appLock.disableLock();
  }

  function handleToggle(isOn: boolean) {
    if (method === "pin") openKeypad("unlockToDisable");
    else runTask(() => toggleWithDevice(isOn));
  }

  async function handlePinUnlock() {
    if (step === "unlockToChangePin") return setStep("changePin");
    await appLock.disableLock();
    setStep("overview");
  }

  function handlePinSave() {
    setStep("overview");
    showSnackbar({ message: t("setup.saved") });
  }

  return {
    step,
    method,
    hasFailed,
    handleToggle,
    handleChangePin: () => openKeypad("unlockToChangePin"),
    handlePinUnlock,
    handlePinSave,
  };
}
