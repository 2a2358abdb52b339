import X from "lucide-react-native/icons/x";
import { type Ref, useState } from "react";
import { type TextInput, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { IconButton } from "../common/controls/IconButton";
import { AppTextInput } from "../common/forms/AppTextInput";
import { FieldError } from "../common/forms/Field";

type MilestoneInputProps = {
  ref?: Ref<TextInput>;
  label: string;
  deleteLabel: string;
  initialTitle: string;
  error: string | undefined;
  onChange(title: string): void;
  onDelete(): void;
};

/** Holds its own text: a `value` passed through `SortableList` arrives late and moves the caret. */
export function MilestoneInput({
  ref,
  label,
  deleteLabel,
  initialTitle,
  error,
  onChange,
  onDelete,
}: MilestoneInputProps) {
  const isLargeText = useIsLargeText();
  const [title, setTitle] = useState(initialTitle);

  function handleChangeText(text: string) {
    setTitle(text);
    onChange(text);
  }

  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-end">
      <View className={`${isLargeText ? "w-full" : "flex-1"} ${error ? "pb-2" : "pb-0"}`}>
        <AppTextInput
          ref={ref}
          multiline
          aria-label={label}
          value={title}
          onChangeText={handleChangeText}
          scrollEnabled={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          className="min-h-12"
        />
        <FieldError message={error} />
      </View>
      <IconButton variant="plain" icon={X} label={deleteLabel} onPress={onDelete} />
    </View>
  );
}
