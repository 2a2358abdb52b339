import { useTranslation } from "react-i18next";
import { Button } from "../common/controls/Button";
import { LookStep } from "./LookStep";
import { StarterStep } from "./StarterStep";
import { StepNavigator } from "./StepNavigator";
import { TOUR_STEPS } from "./tourSteps";
import { type OnboardingPageProps, useOnboardingPage } from "./useOnboardingPage";

export function OnboardingPage(props: OnboardingPageProps) {
  const { t } = useTranslation("onboarding");
  const { selectedOptions, toggleOption, addSelection, addEasyStart, skipOnboarding } =
    useOnboardingPage(props);
  const starterStep = (
    <StarterStep
      selectedOptions={selectedOptions}
      onToggleOption={toggleOption}
      onEasyStart={addEasyStart}
    />
  );

  return (
    <StepNavigator
      steps={[
        ...TOUR_STEPS,
        { name: "Look", content: <LookStep /> },
        { name: "Starter", content: starterStep },
      ]}
      onSkip={skipOnboarding}
      lastStepFooter={
        selectedOptions.length > 0 && (
          <Button
            label={t("starter.addSelection", { count: selectedOptions.length })}
            onPress={addSelection}
          />
        )
      }
    />
  );
}
