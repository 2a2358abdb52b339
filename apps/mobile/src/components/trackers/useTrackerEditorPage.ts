import { StackActions, useNavigation } from "@react-navigation/native";
import {
  isBinaryTracker,
  isMoneyType,
  type TrackerDraft,
  type TrackerType,
  trackerTypeSchema,
} from "@ringlet/domain/trackers/trackerSchema";
import { TRACKER_TYPES } from "@ringlet/domain/trackers/trackerTypes";
import { formatAmount } from "@ringlet/i18n/describeTracker";
import { selectTrackerStatus } from "@ringlet/store/trackers/trackerSelectors";
import { saveTracker } from "@ringlet/store/trackers/trackerThunks";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useServices } from "../../hooks/useServices";
import type { RootStackParamList } from "../../navigation/routes";
import { useEditorForm } from "../common/forms/useEditorForm";
import { createTrackerFormSchema } from "./trackerFormSchemas";

type TrackerFormValues = Omit<TrackerDraft, "target"> & { target: string };

export function useTrackerEditorPage(params: RootStackParamList["TrackerEditor"]) {
  const { t } = useTranslation("trackers");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const { deviceSettings } = useServices();
  const tracker = useAppSelector((state) => selectTrackerStatus(state, params?.trackerId)?.tracker);

  function listUnitPresets(type: TrackerType): string[] {
    return TRACKER_TYPES[type].unitKeys.map((key) => t(`units.${key}_other`));
  }

  function getDefaultUnit(type: TrackerType): string {
    const unit = isMoneyType(type) ? deviceSettings.getCurrencySymbol() : listUnitPresets(type)[0];
    return unit ?? "";
  }

  function getDefaultValues(): TrackerFormValues {
    const type = params?.type ?? "book";
    if (!tracker) return { type, name: "", target: "", unit: getDefaultUnit(type) };
    if (tracker.target === null || isBinaryTracker(tracker)) return { ...tracker, target: "" };
    return { ...tracker, target: formatAmount(tracker, tracker.target, formatters) };
  }

  function saveDraft(draft: TrackerDraft) {
    // An imported wish can have a `target` and `unit` of its own, which the form does not show.
    const fields = tracker?.type === "bucket" ? { ...tracker, name: draft.name } : draft;
    const trackerId = dispatch(saveTracker(fields, tracker?.id));
    if (tracker) {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace("TrackerDetail", { trackerId }));
    }
  }

  const { form, handleSave } = useEditorForm<TrackerFormValues, TrackerDraft>({
    schema: createTrackerFormSchema(formatters),
    defaultValues: getDefaultValues(),
    fieldLabels: { name: t("editor.name"), unit: t("editor.unit") },
    onSave: saveDraft,
  });
  const { field: typeField } = useController({ control: form.control, name: "type" });
  const unit = useWatch({ control: form.control, name: "unit" });

  function handleUnitChange(nextUnit: string) {
    form.setValue("unit", nextUnit, { shouldDirty: true, shouldValidate: true });
  }

  function handleTypeChange(nextType: TrackerType) {
    const presets = [getDefaultUnit(typeField.value), ...listUnitPresets(typeField.value)];
    if (presets.includes(unit)) handleUnitChange(getDefaultUnit(nextType));
    typeField.onChange(nextType);
  }

  // The steps of a wish are states and not amounts, so a saved tracker cannot change to or from one.
  const selectableTypes = trackerTypeSchema.options.filter(
    (type) => !tracker || (type === "bucket") === (tracker.type === "bucket"),
  );

  return {
    form,
    isNew: !tracker,
    type: typeField.value,
    selectableTypes,
    unit,
    unitPresets: listUnitPresets(typeField.value),
    handleTypeChange,
    handleUnitChange,
    handleSave,
  };
}
