import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { StepNavigator } from "./StepNavigator";
import { TOUR_STEPS } from "./tourSteps";

/** Replays the tour. It changes no data. */
export function TourPage({ navigation }: PageProps<"Tour">) {
  const { t } = useTranslation();
  const closeTour = () => navigation.popTo("Settings");

  return (
    <StepNavigator
      steps={TOUR_STEPS}
      hasPreviousScreen
      onSkip={closeTour}
      lastStepFooter={<Button label={t("actions.done")} onPress={closeTour} />}
    />
  );
}
