import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { CardButton } from "./CardButton";
import { useTodayMood } from "./useTodayMood";

export const CheckInButton = memo(function CheckInButton() {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const hasCheckIn = useTodayMood() !== undefined;

  return (
    <CardButton
      icon={hasCheckIn ? Check : SECTION_APPEARANCE.checkIns.icon}
      label={t(hasCheckIn ? "checkIn.done" : "checkIn.open")}
      onPress={() => navigation.navigate("CheckIn")}
    />
  );
});
