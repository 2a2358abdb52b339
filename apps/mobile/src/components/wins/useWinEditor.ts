import type { WinDraft } from "@ringlet/domain/wins/winDraft";
import type { Win } from "@ringlet/domain/wins/winSchema";
import { winsDeleted } from "@ringlet/store/wins/winsSlice";
import { saveWin } from "@ringlet/store/wins/winThunks";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useEditorForm } from "../common/forms/useEditorForm";
import { useShowUndo } from "../common/overlays/useShowUndo";
import { useWinFormOptions } from "./useWinFormOptions";

export function useWinEditor({ id, ...storedDraft }: Win) {
  const { t } = useTranslation("wins");
  const dispatch = useAppDispatch();
  const showUndo = useShowUndo();
  const formOptions = useWinFormOptions(storedDraft);
  const { form, handleSave, closeEditor } = useEditorForm({ ...formOptions, onSave: saveAndClose });

  function saveAndClose(draft: WinDraft) {
    dispatch(saveWin(draft, id));
    closeEditor();
  }

  function handleDelete() {
    closeEditor();
    dispatch(winsDeleted([id]));
    showUndo(t("deleted"), () => dispatch(saveWin(storedDraft, id)));
  }

  return { control: form.control, handleSave, handleDelete };
}
