import { Modal } from "react-native";
import { ThemeScope, useTheme } from "../../../theme/ThemeScope";
import { BackgroundCover } from "../appLock/BackgroundCover";
import { useIsContentLocked } from "../appLock/useIsContentLocked";
import { Backdrop, type BackdropProps } from "./Backdrop";

/** The app's only native `Modal`. iOS shows one at a time, so never open one from another. */
export function ModalLayer({ label, ...backdropProps }: BackdropProps & { label: string }) {
  const { look } = useTheme();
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
      onRequestClose={backdropProps.onClose}
    >
      <ThemeScope look={look} className="flex-1">
        <Backdrop {...backdropProps} />
        <BackgroundCover />
      </ThemeScope>
    </Modal>
  );
}
