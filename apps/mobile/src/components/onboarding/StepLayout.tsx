import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Button } from "../common/controls/Button";
import { IconButton } from "../common/controls/IconButton";
import { TextButton } from "../common/controls/TextButton";
import { AppText } from "../common/display/AppText";
import { Screen } from "../common/layout/Screen";
import { StepIndicator } from "./StepIndicator";

const MIN_SWIPE_DISTANCE = 32;

export type StepLayoutOptions = {
  /** Shows Back on the first step too, where it calls `onSkip`. */
  hasPreviousScreen?: boolean;
  onSkip(): void;
  /** Replaces the Next button on the last step. */
  lastStepFooter: ReactNode;
};

type StepLayoutProps = StepLayoutOptions & {
  stepNames: string[];
  stepIndex: number;
  onOpenStep(name: string): void;
  children: ReactNode;
};

/** The controls that stay fixed while the steps change. A horizontal swipe also changes the step. */
export function StepLayout({
  hasPreviousScreen = false,
  onSkip,
  lastStepFooter,
  stepNames,
  stepIndex,
  onOpenStep,
  children,
}: StepLayoutProps) {
  const { t } = useTranslation("onboarding");
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === stepNames.length - 1;

  function openAdjacentStep(offset: 1 | -1) {
    const name = stepNames[stepIndex + offset];
    if (name) onOpenStep(name);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX !== 0) openAdjacentStep(translationX < 0 ? 1 : -1);
    });

  const header = (
    <View className="flex-row items-center px-3.5 pt-2 pb-1">
      <View className="flex-1">
        {(!isFirstStep || hasPreviousScreen) && (
          <IconButton
            icon={ChevronLeft}
            label={t("actions.back")}
            onPress={isFirstStep ? onSkip : () => openAdjacentStep(-1)}
          />
        )}
      </View>
      <StepIndicator stepNames={stepNames} stepIndex={stepIndex} />
      <View className="flex-1 items-end">
        <TextButton label={t("skip")} onPress={onSkip} />
      </View>
    </View>
  );
  const nextStepFooter = (
    <>
      {isFirstStep && (
        <AppText variant="caption" tone="textSecondary" className="text-center">
          {t("welcome.note")}
        </AppText>
      )}
      <Button label={t("next")} onPress={() => openAdjacentStep(1)} />
    </>
  );

  return (
    <Screen header={header} footer={isLastStep ? lastStepFooter : nextStepFooter}>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          {children}
        </View>
      </GestureDetector>
    </Screen>
  );
}
