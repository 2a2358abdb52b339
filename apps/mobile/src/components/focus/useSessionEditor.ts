import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { hasEndedBy } from "@ringlet/domain/focus/focusTiming";
import {
  applySessionDraft,
  createSessionDraft,
  sessionDraftSchema,
} from "@ringlet/domain/focus/sessionDraft";
import { focusSessionsDeleted } from "@ringlet/store/focus/focusSessionsSlice";
import { saveSession } from "@ringlet/store/focus/focusThunks";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useServices } from "../../hooks/useServices";
import { useEditorForm } from "../common/forms/useEditorForm";
import { useShowUndo } from "../common/overlays/useShowUndo";

export function useSessionEditor(session: FocusSession) {
  const { t } = useTranslation("focus");
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const showUndo = useShowUndo();

  function saveAndClose(editedSession: FocusSession) {
    dispatch(saveSession(editedSession));
    closeEditor();
  }

  const { form, handleSave, closeEditor } = useEditorForm({
    schema: sessionDraftSchema
      .transform((draft) => applySessionDraft(session, draft))
      .refine((editedSession) => hasEndedBy(editedSession, clock.getTimestamp()), {
        path: ["minutes"],
        message: t("editor.futureEnd"),
      }),
    defaultValues: createSessionDraft(session),
    fieldLabels: { minutes: t("editor.minutes") },
    onSave: saveAndClose,
  });

  function handleDelete() {
    closeEditor();
    dispatch(focusSessionsDeleted([session.id]));
    showUndo(t(`editor.deleted.${session.kind}`), () => dispatch(saveSession(session)));
  }

  return { control: form.control, handleSave, handleDelete };
}
