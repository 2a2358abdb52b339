import type { DeletionResult } from "@ringlet/store/reset/deleteAllData";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { BackgroundCover } from "../common/appLock/BackgroundCover";
import { useLockState } from "../common/appLock/useAppLock";
import { IsContentLockedContext } from "../common/appLock/useIsContentLocked";
import { ConfirmProvider } from "../common/overlays/ConfirmProvider";
import { LockScreen } from "./LockScreen";
import { useDataDeletion } from "./useDataDeletion";

type AppLockBoundaryProps = { onDeleteAllData(): Promise<DeletionResult>; children: ReactNode };

/**
 * Shows the lock screen instead of `children`, which stay mounted and keep their state. Unlike an
 * overlay, `display: none` also removes them from keyboard focus and the accessibility tree.
 */
export function AppLockBoundary({ onDeleteAllData, children }: AppLockBoundaryProps) {
  const { appSwitcherCover } = useServices();
  const { status } = useLockState();
  const deletion = useDataDeletion(onDeleteAllData);
  const isLockOn = status !== "off";
  const isLocked = isLockOn && status !== "unlocked";

  useEffect(() => {
    if (isLockOn) return appSwitcherCover.enableCover();
  }, [isLockOn, appSwitcherCover]);

  return (
    <>
      <View collapsable={false} style={{ flex: 1, display: isLocked ? "none" : "flex" }}>
        <IsContentLockedContext value={isLocked}>
          {/* Drafts, dialogs and snackbars hold user data too, so a deletion unmounts them. */}
          {!deletion.isRunning && children}
        </IsContentLockedContext>
      </View>
      {isLocked && (
        <ConfirmProvider>
          <LockScreen deletion={deletion} />
        </ConfirmProvider>
      )}
      <BackgroundCover />
    </>
  );
}
