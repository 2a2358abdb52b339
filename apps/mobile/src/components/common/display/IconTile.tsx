import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";
import { useTheme } from "../../../theme/ThemeScope";
import { Icon } from "./Icon";

type IconTileProps = { icon: LucideIcon; hue: Hue; size?: number };

export const IconTile = memo(function IconTile({ icon, hue, size = 44 }: IconTileProps) {
  const { hues } = useTheme();

  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor: hues[hue].tint }}
    >
      <Icon icon={icon} hue={hue} size={size / 2} />
    </View>
  );
});
