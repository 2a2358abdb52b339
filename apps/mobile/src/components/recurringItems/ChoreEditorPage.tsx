import { MAX_INTERVAL_LENGTH } from "@ringlet/domain/items/intervalFieldSchemas";
import { intervalUnitSchema } from "@ringlet/domain/recurringItems/choreSchema";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { FormAppearanceField } from "../common/forms/AppearanceField";
import { ChoiceField } from "../common/forms/ChoiceField";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FormNumberField } from "../common/forms/NumberField";
import { FormTextField } from "../common/forms/TextField";
import { IdeasButton } from "../common/ideas/IdeasButton";
import { InitialDoneDateField } from "../common/items/InitialDoneDateField";
import { ChoreReminderField } from "./ChoreReminderField";
import { useChoreEditorPage } from "./useChoreEditorPage";

export function ChoreEditorPage({ navigation, route }: PageProps<"ChoreEditor">) {
  const { t } = useTranslation("recurringItems");
  const { control, chore, interval, handleUnitChange, handleSave } = useChoreEditorPage(
    route.params,
  );
  const canBrowseIdeas = !chore && !route.params?.ideaId;
  const openIdeas = () => navigation.replace("ChoreIdeas");

  return (
    <EditorScreen
      title={t(chore ? "choreEditor.editTitle" : "choreEditor.newTitle")}
      headerAction={canBrowseIdeas && <IdeasButton onPress={openIdeas} />}
      onSave={handleSave}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("choreEditor.name")}
        placeholder={t("choreEditor.namePlaceholder")}
      />
      <FormAppearanceField control={control} />
      <ChoiceField
        label={t("choreEditor.unit")}
        options={intervalUnitSchema.options.map((value) => ({
          value,
          label: t(`choreEditor.units.${value}`),
        }))}
        value={interval.unit}
        onChange={handleUnitChange}
      />
      <FormNumberField
        control={control}
        name="everyN"
        label={t(`intervalEditor.count.${interval.unit}`)}
        min={1}
        max={MAX_INTERVAL_LENGTH}
      />
      <InitialDoneDateField
        control={control}
        name="initialDoneDate"
        item={chore}
        interval={interval}
      />
      <ChoreReminderField control={control} />
    </EditorScreen>
  );
}
