import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";
import { AppText } from "../common/display/AppText";
import { IconTile } from "../common/display/IconTile";
import { Card } from "../common/layout/Card";

type TotalCardProps = { icon: LucideIcon; hue: Hue; value: string; label: string };

export const TotalCard = memo(function TotalCard({ icon, hue, value, label }: TotalCardProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      className="grow flex-row items-center gap-2.5 p-2.5"
    >
      <IconTile icon={icon} hue={hue} size={40} />
      <View className="flex-1">
        <AppText variant="heading">{value}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
});
