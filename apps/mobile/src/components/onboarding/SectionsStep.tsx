import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlantIllustration } from "./PlantIllustration";
import { StepContent } from "./StepContent";

export function SectionsStep() {
  const { t } = useTranslation("onboarding");

  return (
    <StepContent title={t("sectionsOverview.title")} message={t("sectionsOverview.message")}>
      <View className="grow items-center justify-center">
        <PlantIllustration />
      </View>
    </StepContent>
  );
}
