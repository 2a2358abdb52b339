import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard } from "react-native";
import { useLockState } from "../common/appLock/useAppLock";
import { SafeAreaFrame } from "../common/layout/SafeAreaFrame";
import { useHardwareBack } from "../common/overlays/useHardwareBack";
import { DeviceUnlockScreen } from "./DeviceUnlockScreen";
import { ForgotPinScreen } from "./ForgotPinScreen";
import { PinUnlock } from "./PinUnlock";
import { UnreadableLockScreen } from "./UnreadableLockScreen";
import type { DataDeletion } from "./useDataDeletion";

/** It needs neither the store nor the navigator. */
export function LockScreen({ deletion }: { deletion: DataDeletion }) {
  const { t } = useTranslation("appLock");
  const { config } = useLockState();
  const [isPinForgotten, setIsPinForgotten] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useHardwareBack(() => (isPinForgotten ? setIsPinForgotten(false) : BackHandler.exitApp()));

  if (!config) return <UnreadableLockScreen deletion={deletion} />;
  if (config.method === "device") return <DeviceUnlockScreen />;
  if (isPinForgotten) {
    return <ForgotPinScreen deletion={deletion} onClose={() => setIsPinForgotten(false)} />;
  }
  return (
    <SafeAreaFrame>
      <PinUnlock
        title={t("locked.title")}
        message={t("locked.enterPin")}
        action={{ label: t("forgotPin.action"), onPress: () => setIsPinForgotten(true) }}
      />
    </SafeAreaFrame>
  );
}
