import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { SESSION_MINUTES_RANGE } from "@ringlet/domain/focus/sessionDraft";
import { selectSession } from "@ringlet/store/focus/focusSelectors";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useAppSelector, useToday } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { FormDateTimeField } from "../common/forms/DateTimeField";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FormNumberField } from "../common/forms/NumberField";
import { DeletedRecordScreen } from "../common/layout/DeletedRecordScreen";
import { useSessionEditor } from "./useSessionEditor";

export function FocusSessionEditorPage({ route }: PageProps<"FocusSessionEditor">) {
  const session = useAppSelector((state) => selectSession(state, route.params.sessionId));
  return session ? <SessionEditor session={session} /> : <DeletedRecordScreen />;
}

function SessionEditor({ session }: { session: FocusSession }) {
  const { t } = useTranslation("focus");
  const today = useToday();
  const { control, handleSave, handleDelete } = useSessionEditor(session);

  return (
    <EditorScreen title={t(`editor.title.${session.kind}`)} onSave={handleSave}>
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t("editor.date")}
        maxDate={today}
      />
      <FormDateTimeField
        control={control}
        name="startTime"
        mode="time"
        label={t("editor.startTime")}
      />
      <FormNumberField
        {...SESSION_MINUTES_RANGE}
        control={control}
        name="minutes"
        label={t("editor.minutes")}
      />
      <Button variant="danger" icon={Trash} label={t("actions.delete")} onPress={handleDelete} />
    </EditorScreen>
  );
}
