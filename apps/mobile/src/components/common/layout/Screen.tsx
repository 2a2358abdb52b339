import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Snackbar } from "../overlays/Snackbar";
import { SafeAreaFrame } from "./SafeAreaFrame";
import { WriteFailureBanner } from "./WriteFailureBanner";

type ScreenProps = {
  header?: ReactNode;
  /** The main action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Usually one `ScrollContent` or `GroupedList`. */
  children?: ReactNode;
};

/** The root of every route. */
export function Screen({ header, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    <SafeAreaFrame>
      {header}
      <WriteFailureBanner />
      <View className="flex-1">
        {children}
        <Snackbar />
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="gap-2 bg-background px-4 pt-2 pb-3">{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </SafeAreaFrame>
  );
}
