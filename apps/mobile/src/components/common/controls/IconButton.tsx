import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import { Icon } from "../display/Icon";
import type { Action } from "./Button";

const VARIANTS = {
  primary: { className: "bg-accent", tone: "onAccent" },
  outlined: { className: "border border-divider bg-surface", tone: "text" },
  muted: { className: "bg-muted", tone: "accentText" },
  plain: { className: "bg-transparent", tone: "textSecondary" },
} as const;

type IconButtonProps = Action & {
  icon: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
};

export function IconButton({
  label,
  onPress,
  icon,
  variant = "outlined",
  isDisabled = false,
}: IconButtonProps) {
  const { className, tone } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center active:opacity-70 ${isDisabled ? "opacity-30" : ""}`}
    >
      <View className={`h-11 w-11 items-center justify-center rounded-full ${className}`}>
        <Icon icon={icon} tone={tone} size={22} strokeWidth={variant === "primary" ? 2.5 : 2} />
      </View>
    </Pressable>
  );
}
