import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn, ZoomIn } from "react-native-reanimated";
import { SECTION_APPEARANCE, type SectionName } from "../../theme/sectionAppearance";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";
import { ProgressRing } from "../common/progress/ProgressRing";

type SectionBadgeProps = { section: SectionName; progress: number; delayMs: number };

/** A section's icon in a ring, above its name. It appears `delayMs` after mounting. */
export function SectionBadge({ section, progress, delayMs }: SectionBadgeProps) {
  const { t } = useTranslation();
  const { hues, look, ringStrokeWidth } = useTheme();
  const { icon, hue } = SECTION_APPEARANCE[section];

  return (
    <Animated.View entering={look === "playful" ? ZoomIn.delay(delayMs) : FadeIn.delay(delayMs)}>
      <View className="items-center">
        <View className="rounded-full border border-divider bg-surface p-1.5">
          <ProgressRing
            progress={progress}
            size={66}
            strokeWidth={ringStrokeWidth + 2}
            color={hues[hue].solid}
            trackColor={hues[hue].tint}
          >
            <Icon icon={icon} hue={hue} size={26} />
          </ProgressRing>
        </View>
        <View className="-mt-1.5 rounded-control border border-divider bg-surface px-2.5 py-1">
          <AppText variant="micro">{t(`sections.${section}`)}</AppText>
        </View>
      </View>
    </Animated.View>
  );
}
