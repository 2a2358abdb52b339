import EyeOff from "lucide-react-native/icons/eye-off";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../common/display/AppText";
import { IconTile } from "../common/display/IconTile";
import { PhoneIllustration } from "./PhoneIllustration";
import { StepContent } from "./StepContent";

const GUARANTEES = [
  { id: "noAccount", icon: UserRoundX, hue: "blue" },
  { id: "noAds", icon: MegaphoneOff, hue: "rose" },
  { id: "noTracking", icon: EyeOff, hue: "teal" },
] as const;

export function PrivacyStep() {
  const { t } = useTranslation("onboarding");

  return (
    <StepContent title={t("privacy.title")} message={t("privacy.message")}>
      <View className="grow items-center justify-center gap-5">
        <PhoneIllustration />
        <View className="flex-row flex-wrap justify-center gap-3">
          {GUARANTEES.map(({ id, icon, hue }) => (
            <View key={id} className="min-w-[88px] items-center gap-1.5">
              <IconTile icon={icon} hue={hue} />
              <AppText variant="control">{t(`privacy.${id}`)}</AppText>
            </View>
          ))}
        </View>
      </View>
    </StepContent>
  );
}
