import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Action } from "../controls/Button";
import { Icon } from "../display/Icon";

type SelectableDayProps = Action & {
  isSelected: boolean;
  isDisabled: boolean;
  children: ReactNode;
};

/** A cell of a calendar in which one day is selected at a time. */
export function SelectableDay({
  label,
  onPress,
  isSelected,
  isDisabled,
  children,
}: SelectableDayProps) {
  return (
    <View className="flex-1">
      <Pressable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={`min-h-12 items-center justify-center rounded-field border-2 p-px active:opacity-70 ${isSelected ? "border-primary" : "border-transparent"}`}
      >
        {children}
        {isSelected && (
          <View className="absolute -top-1.5 -right-1 h-4 w-4 items-center justify-center rounded-full bg-primary">
            <Icon icon={Check} tone="surface" size={10} strokeWidth={4} />
          </View>
        )}
      </Pressable>
    </View>
  );
}
