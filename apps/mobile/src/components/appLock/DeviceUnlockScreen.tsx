import LockOpen from "lucide-react-native/icons/lock-open";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useAppLock } from "../common/appLock/useAppLock";
import { Button } from "../common/controls/Button";
import { Banner } from "../common/display/Banner";
import { EmptyState } from "../common/display/EmptyState";
import { SafeAreaFrame } from "../common/layout/SafeAreaFrame";
import { LockMark } from "./LockMark";
import { PinSetup } from "./PinSetup";
import { useLockTask } from "./useLockTask";

export function DeviceUnlockScreen() {
  const { t } = useTranslation("appLock");
  const appLock = useAppLock();
  const { isBusy, hasFailed, runTask } = useLockTask();
  const [needsPin, setNeedsPin] = useState(false);

  function handleUnlock() {
    runTask(async () => {
      const result = await appLock.unlockWithDevice(t("prompt.unlock"));
      setNeedsPin(result === "noDeviceLock");
    });
  }

  // The prompt itself changes the lifecycle state, so it opens on mount and not on each resume.
  const handleMount = useEffectEvent(handleUnlock);
  useEffect(() => handleMount(), []);

  if (needsPin) {
    return (
      <SafeAreaFrame>
        <PinSetup message={t("setup.noDeviceLock")} />
      </SafeAreaFrame>
    );
  }
  return (
    <SafeAreaFrame>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow justify-center">
        <EmptyState
          illustration={<LockMark size={112} />}
          title={t("locked.title")}
          message={t("locked.useDeviceLock")}
        />
      </ScrollView>
      <View className="gap-3 px-4 pt-2 pb-3">
        {hasFailed && <Banner tone="error" message={t("failure")} />}
        <Button icon={LockOpen} label={t("locked.unlock")} isBusy={isBusy} onPress={handleUnlock} />
      </View>
    </SafeAreaFrame>
  );
}
