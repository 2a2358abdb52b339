import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import { i18n } from "@ringlet/i18n/i18n";
import { startTransition, useOptimistic, useState } from "react";
import { Pressable } from "react-native";
import { useTheme } from "../../../theme/ThemeScope";
import { AppText } from "../display/AppText";
import { DoneMark } from "./DoneMark";
import { ProgressRing } from "./ProgressRing";

const t = i18n.getFixedT(null, "common");

const RING_SIZE = 44;
const MARK_SIZE = 42;

type CompletionRingProps = {
  name: string;
  hue: Hue;
  count: number;
  requiredCount: number;
  onPress(): void;
  /** Offered as an accessibility action while `count` is above 0. */
  onUndo?(): void;
};

export function CompletionRing({
  name,
  hue,
  count: storedCount,
  requiredCount,
  onPress,
  onUndo,
}: CompletionRingProps) {
  const { hues, ringStrokeWidth } = useTheme();
  const [wasPressed, setWasPressed] = useState(false);
  const [count, setOptimisticCount] = useOptimistic(storedCount);
  const isFull = count >= requiredCount;
  const isCounter = requiredCount > 1;

  // The ring fills first. `onPress` runs in the next task, so the store does not delay that frame.
  function handlePress() {
    setWasPressed(true);
    startTransition(async () => {
      if (!isFull) setOptimisticCount(count + 1);
      await new Promise((resolve) => setTimeout(resolve));
      onPress();
    });
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={count > 0 && !isFull ? "mixed" : isFull}
      aria-label={isCounter ? t("ring.counterLabel", { name, count, total: requiredCount }) : name}
      accessibilityActions={onUndo && count > 0 ? [{ name: "undo", label: t("actions.undo") }] : []}
      onAccessibilityAction={onUndo}
      onPress={handlePress}
      className="h-14 w-14 items-center justify-center active:opacity-70"
    >
      {isFull || !isCounter ? (
        <DoneMark hue={hue} size={MARK_SIZE} isDone={isFull} isAnimated={wasPressed} />
      ) : (
        <ProgressRing
          progress={count / requiredCount}
          size={RING_SIZE}
          strokeWidth={ringStrokeWidth}
          color={hues[hue].solid}
          trackColor={hues[hue].tint}
        >
          <AppText variant="micro" numberOfLines={1}>{`${count}/${requiredCount}`}</AppText>
        </ProgressRing>
      )}
    </Pressable>
  );
}
