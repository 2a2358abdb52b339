import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../theme/ThemeScope";
import { Card } from "../common/layout/Card";
import { LandscapeIllustration } from "./LandscapeIllustration";
import { SampleItemRow } from "./SampleItemRow";
import { SampleRings } from "./SampleRings";
import { StepContent } from "./StepContent";
import { useSampleItems } from "./useSampleItems";

export function WelcomeStep() {
  const { t } = useTranslation("onboarding");
  const items = useSampleItems();
  const tiltDegrees = useTheme().look === "playful" ? 1.5 : 0;

  return (
    <StepContent title={t("welcome.title")} message={t("welcome.message")}>
      <View className="grow items-center justify-center">
        <LandscapeIllustration>
          <SampleRings items={items} />
        </LandscapeIllustration>
        <View className="-mt-9 w-full max-w-72 gap-2.5">
          {items.map((item, index) => (
            <View
              key={item.id}
              style={{
                transform: [{ rotate: `${index % 2 === 0 ? -tiltDegrees : tiltDegrees}deg` }],
              }}
            >
              <Card>
                <SampleItemRow item={item} />
              </Card>
            </View>
          ))}
        </View>
      </View>
    </StepContent>
  );
}
