import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export type BackdropProps = {
  position: "center" | "bottom";
  /** Called for a press on the scrim and for the screen reader's escape gesture. */
  onClose(): void;
  children: ReactNode;
};

/** Fills its parent with a scrim behind `children`, and hides its siblings from VoiceOver. */
export function Backdrop({ position, onClose, children }: BackdropProps) {
  const insets = useSafeAreaInsets();

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      className={`absolute inset-0 items-center ${position === "center" ? "justify-center px-6 pb-12" : "justify-end"}`}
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
  );
}
