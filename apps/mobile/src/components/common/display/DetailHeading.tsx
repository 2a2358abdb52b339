import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

type DetailHeadingProps = { icon: LucideIcon; hue: Hue; title: string; subtitle: string };

export function DetailHeading({ icon, hue, title, subtitle }: DetailHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} hue={hue} size={56} />
      <View className="flex-1">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}
