import { ScrollView, View } from "react-native";
import { ChoiceChip } from "./ChoiceChip";
import type { ChoiceGroupProps } from "./ChoiceGroup";

/** Tabs drawn as one row of chips. It scrolls under the page's side padding. */
export function ChipTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label={label} className="flex-row gap-2 px-4">
          {options.map((option) => (
            <ChoiceChip
              key={option.value}
              type="tab"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
