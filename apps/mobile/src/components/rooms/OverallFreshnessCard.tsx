import { describeDueTasks, describeFreshness } from "@ringlet/i18n/describeFreshness";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { selectOverallFreshness } from "@ringlet/store/rooms/roomSelectors";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";
import { Card } from "../common/layout/Card";
import { ProgressRing } from "../common/progress/ProgressRing";

export function OverallFreshnessCard() {
  const { t } = useTranslation("rooms");
  const { hues, ringStrokeWidth } = useTheme();
  const isLargeText = useIsLargeText();
  const freshness = useAppSelector(selectOverallFreshness, shallowEqual);
  const { icon, hue } = SECTION_APPEARANCE.rooms;

  if (!freshness) return null;
  return (
    <Card
      accessible
      className={`gap-4 p-4 ${isLargeText ? "flex-col items-start" : "flex-row items-center"}`}
    >
      <ProgressRing
        progress={freshness.percent / 100}
        size={72}
        strokeWidth={ringStrokeWidth + 3}
        color={hues[hue].solid}
        trackColor={hues[hue].tint}
      >
        <Icon icon={icon} hue={hue} size={28} />
      </ProgressRing>
      <View className="shrink">
        <AppText variant="title">{describeFreshness(freshness)}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {joinDetails(t("list.overall"), describeDueTasks(freshness))}
        </AppText>
      </View>
    </Card>
  );
}
