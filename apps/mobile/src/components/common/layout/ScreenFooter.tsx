import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Holds a screen's main action at the bottom, and above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="gap-2 bg-background px-4 pt-2 pb-3">{children}</View>
    </KeyboardStickyView>
  );
}
