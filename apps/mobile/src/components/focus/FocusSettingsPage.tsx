import {
  BREAK_MINUTES_RANGE,
  FOCUS_MINUTES_RANGE,
  settingsSchema,
} from "@ringlet/domain/settings/settingsSchema";
import { selectActiveSession } from "@ringlet/store/focus/focusSelectors";
import { selectSettings } from "@ringlet/store/settings/settingsSelectors";
import { settingsChanged } from "@ringlet/store/settings/settingsSlice";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { Banner } from "../common/display/Banner";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FormNumberField } from "../common/forms/NumberField";
import { useEditorForm } from "../common/forms/useEditorForm";

const timerSettingsSchema = settingsSchema.pick({ focusMinutes: true, breakMinutes: true });

export function FocusSettingsPage({ navigation }: PageProps<"FocusSettings">) {
  const { t } = useTranslation("focus");
  const dispatch = useAppDispatch();
  const { focusMinutes, breakMinutes } = useAppSelector(selectSettings);
  const activeSession = useAppSelector(selectActiveSession);
  const fieldLabels = {
    focusMinutes: t("settings.focusMinutes"),
    breakMinutes: t("settings.breakMinutes"),
  };

  const { form, handleSave } = useEditorForm({
    schema: timerSettingsSchema,
    defaultValues: { focusMinutes, breakMinutes },
    fieldLabels,
    onSave(changes) {
      dispatch(settingsChanged(changes));
      navigation.goBack();
    },
  });

  return (
    <EditorScreen title={t("settings.title")} onSave={handleSave}>
      <FormNumberField
        {...FOCUS_MINUTES_RANGE}
        control={form.control}
        name="focusMinutes"
        label={fieldLabels.focusMinutes}
        hint={t("settings.range", FOCUS_MINUTES_RANGE)}
        step={5}
      />
      <FormNumberField
        {...BREAK_MINUTES_RANGE}
        control={form.control}
        name="breakMinutes"
        label={fieldLabels.breakMinutes}
        hint={t("settings.range", BREAK_MINUTES_RANGE)}
      />
      {activeSession && <Banner message={t("settings.activeSession")} />}
    </EditorScreen>
  );
}
