import type { ReactNode } from "react";
import { Pressable } from "react-native";
import type { Action } from "../common/controls/Button";

const VARIANT_CLASS_NAMES = {
  digit: "border border-divider bg-surface active:bg-divider",
  plain: "bg-transparent active:bg-divider",
  primary: "bg-accent active:opacity-70",
};

type PinKeyProps = Action & {
  variant: keyof typeof VARIANT_CLASS_NAMES;
  size: number;
  isDisabled: boolean;
  isBusy: boolean;
  children: ReactNode;
};

export function PinKey({
  label,
  onPress,
  variant,
  size,
  isDisabled,
  isBusy,
  children,
}: PinKeyProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${VARIANT_CLASS_NAMES[variant]} ${isDisabled ? "opacity-30" : "opacity-100"}`}
      style={{ width: size, height: size }}
    >
      {children}
    </Pressable>
  );
}
