import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { FormAppearanceField } from "../common/forms/AppearanceField";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FormTextField } from "../common/forms/TextField";
import { describeDraftLevel } from "../common/ideas/describeIdea";
import { IdeasButton } from "../common/ideas/IdeasButton";
import { DeferredContent } from "../common/layout/DeferredContent";
import { HabitReminderField } from "./HabitReminderField";
import { ScheduleFields } from "./ScheduleFields";
import { useHabitEditorPage } from "./useHabitEditorPage";

export function HabitEditorPage({ navigation, route }: PageProps<"HabitEditor">) {
  const { t } = useTranslation("habits");
  const { form, isNew, handleSave } = useHabitEditorPage(route.params);
  const canBrowseIdeas = isNew && !route.params?.draft;
  const openIdeas = () => navigation.replace("IdeaPicker", { kind: "habit" });

  return (
    <EditorScreen
      title={t(isNew ? "editor.newTitle" : "editor.editTitle")}
      headerAction={canBrowseIdeas && <IdeasButton onPress={openIdeas} />}
      onSave={handleSave}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("editor.name")}
        hint={describeDraftLevel(route.params?.draft)}
        placeholder={t("editor.namePlaceholder")}
      />
      <FormAppearanceField control={form.control} />
      <ScheduleFields form={form} />
      <DeferredContent>
        <HabitReminderField control={form.control} />
        <FormTextField
          control={form.control}
          name="cue"
          label={t("editor.cue")}
          placeholder={t("editor.cuePlaceholder")}
        />
      </DeferredContent>
    </EditorScreen>
  );
}
