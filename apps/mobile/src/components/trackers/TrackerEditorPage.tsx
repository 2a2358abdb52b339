import { isMoneyType } from "@ringlet/domain/trackers/trackerSchema";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { ChoiceGroup } from "../common/controls/ChoiceGroup";
import { Banner } from "../common/display/Banner";
import { ChoiceField } from "../common/forms/ChoiceField";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FormTextField } from "../common/forms/TextField";
import { getTrackerAppearance } from "../common/trackers/getTrackerAppearance";
import { useTrackerEditorPage } from "./useTrackerEditorPage";

export function TrackerEditorPage({ route }: PageProps<"TrackerEditor">) {
  const { t } = useTranslation("trackers");
  const {
    form,
    isNew,
    type,
    selectableTypes,
    unit,
    unitPresets,
    handleTypeChange,
    handleUnitChange,
    handleSave,
  } = useTrackerEditorPage(route.params);
  const typeOptions = selectableTypes.map((value) => ({
    value,
    label: t(`types.${value}.name`),
    icon: getTrackerAppearance(value).icon,
  }));

  return (
    <EditorScreen title={t(isNew ? "editor.newTitle" : "editor.editTitle")} onSave={handleSave}>
      {typeOptions.length > 1 && (
        <ChoiceField
          label={t("editor.type")}
          options={typeOptions}
          value={type}
          onChange={handleTypeChange}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t("editor.name")}
        placeholder={t(`types.${type}.example`)}
      />
      {type !== "bucket" && (
        <>
          <FormTextField
            control={form.control}
            name="target"
            label={t(`types.${type}.target`)}
            hint={t("editor.targetHint")}
            inputMode="decimal"
          />
          <FormTextField
            control={form.control}
            name="unit"
            label={t(isMoneyType(type) ? "editor.currency" : "editor.unit")}
            autoCapitalize="none"
          />
        </>
      )}
      {unitPresets.length > 0 && (
        <ChoiceGroup
          label={t("editor.unitPresets")}
          options={unitPresets.map((value) => ({ value, label: value }))}
          value={unit}
          onChange={handleUnitChange}
        />
      )}
      {isMoneyType(type) && <Banner message={t("moneyNotice")} />}
    </EditorScreen>
  );
}
