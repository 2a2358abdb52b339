import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { ChoiceChip } from "./ChoiceChip";

export type ChoiceOption<Value> = { value: Value; label: string; icon?: LucideIcon };

export type ChoiceGroupProps<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
};

/** A single choice, drawn as chips that wrap. */
export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          type="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
