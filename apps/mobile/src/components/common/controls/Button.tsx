import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable } from "react-native";
import { useTheme } from "../../../theme/ThemeScope";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";

export type Action = { label: string; onPress(): void };

const VARIANTS = {
  primary: { className: "bg-accent", tone: "onAccent" },
  secondary: { className: "bg-muted", tone: "text" },
  danger: { className: "bg-muted", tone: "danger" },
  plain: { className: "bg-transparent", tone: "accentText" },
} as const;

type ButtonProps = Action & {
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const { className, tone } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-5 py-3 active:opacity-70 ${className} ${isDisabled ? "opacity-50" : ""}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && <Icon icon={icon} tone={tone} strokeWidth={2.5} />}
      <AppText variant="label" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
