import type { ReactNode } from "react";
import { Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ThemeScope, useTheme } from "../../../theme/ThemeScope";
import { BackgroundCover } from "../appLock/BackgroundCover";
import { useIsContentLocked } from "../appLock/useIsContentLocked";

type ModalLayerProps = {
  label: string;
  position: "center" | "bottom";
  /** Called for a press on the scrim, Android's back button and the screen reader's escape gesture. */
  onClose(): void;
  children: ReactNode;
};

/** The app's only native `Modal`. iOS shows one at a time, so never open one from another. */
export function ModalLayer({ label, position, onClose, children }: ModalLayerProps) {
  const { look } = useTheme();
  const insets = useSafeAreaInsets();
  const isLocked = useIsContentLocked();

  // A native modal is drawn above the lock screen, so it is absent until the unlock.
  if (isLocked) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeScope look={look} className="flex-1">
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          className={`flex-1 items-center ${position === "center" ? "justify-center px-6 pb-12" : "justify-end"}`}
          style={{ paddingTop: insets.top + 24 }}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-scrim"
          />
          {children}
        </View>
        <BackgroundCover />
      </ThemeScope>
    </Modal>
  );
}
