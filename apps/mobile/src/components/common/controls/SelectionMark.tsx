import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { useTheme } from "../../../theme/ThemeScope";
import { Icon } from "../display/Icon";

/** The visual state of a radio or checkbox. Without `hue` it uses the accent colour. */
export function SelectionMark({ isSelected, hue }: { isSelected: boolean; hue?: Hue }) {
  const { colors, hues } = useTheme();
  const fillColor = hue ? hues[hue].solid : colors.accent;

  return (
    <View
      className="h-7 w-7 items-center justify-center rounded-full border-2"
      style={
        isSelected
          ? { backgroundColor: fillColor, borderColor: fillColor }
          : { borderColor: colors.outline }
      }
    >
      {isSelected && (
        <Icon icon={Check} tone={hue ? "surface" : "onAccent"} size={16} strokeWidth={3} />
      )}
    </View>
  );
}
