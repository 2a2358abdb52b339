import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAnnouncement } from "../common/display/useAnnouncement";

type StepIndicatorProps = { stepNames: string[]; stepIndex: number };

export function StepIndicator({ stepNames, stepIndex }: StepIndicatorProps) {
  const { t } = useTranslation("onboarding");
  const label = t("progress", { step: stepIndex + 1, total: stepNames.length });
  useAnnouncement(label);

  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1.5">
      {stepNames.map((name, index) => (
        <View
          key={name}
          className={`h-2 rounded-full ${index === stepIndex ? "w-6" : "w-2"} ${index <= stepIndex ? "bg-accent" : "bg-divider"}`}
        />
      ))}
    </View>
  );
}
