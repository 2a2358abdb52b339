import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { FormAppearanceField } from "../common/forms/AppearanceField";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FormTextField } from "../common/forms/TextField";
import { DayIntervalFields } from "../common/items/DayIntervalFields";
import { InitialDoneDateField } from "../common/items/InitialDoneDateField";
import { usePersonEditorPage } from "./usePersonEditorPage";

export function PersonEditorPage({ route }: PageProps<"PersonEditor">) {
  const { t } = useTranslation("recurringItems");
  const { control, person, interval, handleSave } = usePersonEditorPage(route.params?.itemId);

  return (
    <EditorScreen
      title={t(person ? "personEditor.editTitle" : "personEditor.newTitle")}
      onSave={handleSave}
    >
      <FormTextField
        control={control}
        name="nickname"
        label={t("personEditor.nickname")}
        placeholder={t("personEditor.nicknamePlaceholder")}
        hint={t("personEditor.nicknameHint")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormAppearanceField control={control} />
      <DayIntervalFields control={control} name="everyDays" />
      <InitialDoneDateField
        control={control}
        name="initialDoneDate"
        label={t("personEditor.lastContact")}
        item={person}
        interval={interval}
      />
    </EditorScreen>
  );
}
