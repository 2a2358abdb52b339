import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { noteEditorClosed } from "@ringlet/store/checkIns/noteDraftListeners";
import { selectNoteDraftIssue } from "@ringlet/store/checkIns/noteDraftSelectors";
import { closeNoteDraft } from "@ringlet/store/checkIns/noteDraftThunks";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useConfirm } from "../common/overlays/ConfirmProvider";

/** Returns a function that closes the note draft. Leaving the screen also closes it. */
export function useCloseNoteDraft() {
  const { t } = useTranslation("checkIns");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const issue = useAppSelector(selectNoteDraftIssue);

  /** Saves the draft, or asks to discard it. Resolves to false when the user keeps editing. */
  async function closeDraft(): Promise<boolean> {
    const canClose =
      issue === null ||
      (await confirm({
        title: t("discardNote.title"),
        message: t(`discardNote.${issue}`),
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel"),
      }));
    if (canClose) dispatch(closeNoteDraft());
    return canClose;
  }

  usePreventRemove(issue !== null, async ({ data }) => {
    if (await closeDraft()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    return () => {
      dispatch(noteEditorClosed());
    };
  }, [dispatch]);

  return closeDraft;
}
