import type { DeletionResult } from "@ringlet/store/reset/deleteAllData";
import { type ReactNode, useEffect } from "react";
import { Platform, View, type ViewStyle } from "react-native";
import { useServices } from "../../hooks/useServices";
import { BackgroundCover } from "../common/appLock/BackgroundCover";
import { useLockState } from "../common/appLock/useAppLock";
import { IsContentLockedContext } from "../common/appLock/useIsContentLocked";
import { ConfirmProvider } from "../common/overlays/ConfirmProvider";
import { LockScreen } from "./LockScreen";
import { useDataDeletion } from "./useDataDeletion";

// `display: none` also blocks keyboard focus, but on iOS it deletes the subtree's native views.
const HIDDEN_STYLE: ViewStyle =
  Platform.OS === "ios" ? { opacity: 0, pointerEvents: "none" } : { display: "none" };

type AppLockBoundaryProps = { onDeleteAllData(): Promise<DeletionResult>; children: ReactNode };

/** Shows the lock screen instead of `children`, which stay mounted and keep their state. */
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
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[{ flex: 1 }, isLocked && HIDDEN_STYLE]}
      >
        <IsContentLockedContext value={isLocked}>
          {/* Drafts, dialogs and snackbars hold user data too, so a deletion unmounts them. */}
          {!deletion.isRunning && children}
        </IsContentLockedContext>
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <ConfirmProvider>
            <LockScreen deletion={deletion} />
          </ConfirmProvider>
        </View>
      )}
      <BackgroundCover />
    </>
  );
}
