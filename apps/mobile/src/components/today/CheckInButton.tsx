import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { ChoiceChip } from "../common/controls/ChoiceChip";
import { IconButton } from "../common/controls/IconButton";
import { useTodayMood } from "./useTodayMood";

/** In a narrower window the label would leave too little width for the summary's headline. */
const MIN_LABELLED_WINDOW_WIDTH = 375;

export const CheckInButton = memo(function CheckInButton() {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasCheckIn = useTodayMood() !== undefined;
  const buttonProps = {
    icon: hasCheckIn ? Check : SECTION_APPEARANCE.checkIns.icon,
    label: t(hasCheckIn ? "checkIn.done" : "checkIn.open"),
    onPress: () => navigation.navigate("CheckIn"),
  };

  if (isLargeText || width < MIN_LABELLED_WINDOW_WIDTH) {
    return <IconButton {...buttonProps} variant="muted" />;
  }
  return <ChoiceChip {...buttonProps} type="button" />;
});
