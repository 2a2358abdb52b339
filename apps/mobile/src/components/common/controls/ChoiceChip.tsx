import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import type { Action } from "./Button";
import { TAB_ROLE } from "./tabRole";

type ChoiceChipProps = Action & {
  /** A `button` chip performs an action and has no selected state. */
  type: "radio" | "checkbox" | "tab" | "button";
  isSelected?: boolean;
  /** Shown while the chip is not selected. */
  icon?: LucideIcon;
  accessibilityLabel?: string;
};

export function ChoiceChip({
  label,
  onPress,
  type,
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChoiceChipProps) {
  const tone = isSelected ? "onAccent" : "text";
  const leadingIcon = isSelected ? Check : icon;

  return (
    <Pressable
      role={type === "tab" ? TAB_ROLE : type}
      aria-label={accessibilityLabel}
      aria-checked={type === "radio" || type === "checkbox" ? isSelected : undefined}
      aria-selected={type === "tab" ? isSelected : undefined}
      onPress={() => onPress()}
      className="min-w-12 max-w-full py-1 active:opacity-70"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-control px-3.5 py-2 ${isSelected ? "bg-accent" : "bg-muted"}`}
      >
        {leadingIcon && (
          <Icon icon={leadingIcon} tone={tone} size={16} strokeWidth={isSelected ? 3 : 2} />
        )}
        <AppText variant="control" tone={tone} className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
