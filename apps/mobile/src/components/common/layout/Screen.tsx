import type { ReactNode } from "react";
import { View } from "react-native";
import { Snackbar } from "../overlays/Snackbar";
import { SafeAreaFrame } from "./SafeAreaFrame";
import { ScreenFooter } from "./ScreenFooter";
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
  return (
    <SafeAreaFrame>
      {header}
      <WriteFailureBanner />
      <View className="flex-1">
        {children}
        <Snackbar />
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </SafeAreaFrame>
  );
}
