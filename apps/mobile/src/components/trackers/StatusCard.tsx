import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";
import { ReachedCelebration } from "./ReachedCelebration";

const BADGE_SIZE = 88;

type StatusCardProps = {
  icon: LucideIcon;
  hue: Hue;
  title: string;
  message: string;
  caption?: string;
  hasCelebration?: boolean;
};

export function StatusCard({
  icon,
  hue,
  title,
  message,
  caption,
  hasCelebration = false,
}: StatusCardProps) {
  const { solid, tint } = useTheme().hues[hue];

  return (
    <View accessible className="items-center rounded-card p-6" style={{ backgroundColor: tint }}>
      <View
        className="mb-3 items-center justify-center rounded-full"
        style={{ width: BADGE_SIZE, height: BADGE_SIZE, backgroundColor: solid }}
      >
        <Icon icon={icon} tone="surface" size={BADGE_SIZE / 2} />
        {hasCelebration && <ReachedCelebration size={BADGE_SIZE} color={solid} message={title} />}
      </View>
      <AppText variant="display" className="text-center">
        {title}
      </AppText>
      <AppText className="text-center">{message}</AppText>
      {caption ? (
        <AppText variant="control" className="mt-3 text-center">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}
