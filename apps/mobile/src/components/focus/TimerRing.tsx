import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../common/display/AppText";
import { SESSION_APPEARANCE } from "../common/focus/sessionAppearance";
import { ProgressRing } from "../common/progress/ProgressRing";

/** 20% opacity in hexadecimal. A hue's `tint` has too little contrast with the screen background. */
const TRACK_ALPHA = "33";

type TimerRingProps = {
  kind: FocusSession["kind"];
  progress: number;
  /** Shown inside the ring, or below it with large text. */
  caption: string;
  children: ReactNode;
};

export function TimerRing({ kind, progress, caption, children }: TimerRingProps) {
  const { hues, ringStrokeWidth } = useTheme();
  const isLargeText = useIsLargeText();
  const { solid } = hues[SESSION_APPEARANCE[kind].hue];
  const captionText = (
    <AppText variant="caption" tone="textSecondary" className="text-center">
      {caption}
    </AppText>
  );

  return (
    <View accessible role="timer" className="items-center gap-3 py-3">
      <ProgressRing
        progress={progress}
        size={260}
        strokeWidth={2 * ringStrokeWidth + 2}
        color={solid}
        trackColor={solid + TRACK_ALPHA}
      >
        <View className="max-w-52 items-center">
          {children}
          {!isLargeText && captionText}
        </View>
      </ProgressRing>
      {isLargeText && captionText}
    </View>
  );
}
