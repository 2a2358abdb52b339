import Plus from "lucide-react-native/icons/plus";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../common/controls/IconButton";
import { AppTextInput } from "../common/forms/AppTextInput";
import { FieldError } from "../common/forms/Field";
import type { GoalForm } from "./goalForm";

type PendingMilestoneInputProps = { form: GoalForm; isFirst: boolean; onAdd(): void };

/** The return key adds the milestone and keeps the keyboard open for the next one. */
export function PendingMilestoneInput({ form, isFirst, onAdd }: PendingMilestoneInputProps) {
  const { t } = useTranslation("goals");
  const { field, fieldState } = useController({
    control: form.control,
    name: "pendingMilestoneTitle",
  });

  // The form revalidates on change only after a submit, but `onAdd` can set an error before one.
  function handleChangeText(text: string) {
    field.onChange(text);
    if (fieldState.error) form.trigger(field.name);
  }

  return (
    <>
      <View
        className={`flex-row items-center rounded-field border bg-surface pr-1 ${fieldState.error ? "border-danger" : "border-outline"}`}
      >
        <AppTextInput
          ref={field.ref}
          aria-label={t("editor.newMilestone")}
          placeholder={t(
            isFirst ? "editor.firstMilestonePlaceholder" : "editor.nextMilestonePlaceholder",
          )}
          value={field.value ?? ""}
          onChangeText={handleChangeText}
          onSubmitEditing={onAdd}
          returnKeyType="next"
          submitBehavior="submit"
          className="min-h-14 flex-1 rounded-field px-4"
        />
        <IconButton variant="muted" icon={Plus} label={t("editor.addMilestone")} onPress={onAdd} />
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
