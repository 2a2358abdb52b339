import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { FormAppearanceField } from "../common/forms/AppearanceField";
import { FormDateTimeField } from "../common/forms/DateTimeField";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FormTextField } from "../common/forms/TextField";
import { IdeasButton } from "../common/ideas/IdeasButton";
import { DeferredContent } from "../common/layout/DeferredContent";
import { MilestonesField } from "./MilestonesField";
import { SupportingHabitsField } from "./SupportingHabitsField";
import { useGoalEditorPage } from "./useGoalEditorPage";

export function GoalEditorPage({ navigation, route }: PageProps<"GoalEditor">) {
  const { t } = useTranslation("goals");
  const { form, initialDraft, isNew, handleSave } = useGoalEditorPage(route.params);
  const canBrowseIdeas = isNew && !route.params?.draft;
  const openIdeas = () => navigation.replace("IdeaPicker", { kind: "goal" });

  return (
    <EditorScreen
      title={t(isNew ? "editor.newTitle" : "editor.editTitle")}
      headerAction={canBrowseIdeas && <IdeasButton onPress={openIdeas} />}
      onSave={handleSave}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t("editor.title")}
        placeholder={t("editor.titlePlaceholder")}
      />
      <FormDateTimeField
        control={form.control}
        name="dueDate"
        mode="date"
        label={t("editor.dueDate")}
        emptyLabel={t("noDueDate")}
      />
      <MilestonesField form={form} />
      <DeferredContent>
        <FormAppearanceField control={form.control} />
        <FormTextField
          multiline
          control={form.control}
          name="note"
          label={t("editor.note")}
          placeholder={t("editor.notePlaceholder")}
        />
        <SupportingHabitsField form={form} initialDraft={initialDraft} />
      </DeferredContent>
    </EditorScreen>
  );
}
