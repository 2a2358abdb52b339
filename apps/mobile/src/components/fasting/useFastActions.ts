import type { Fast } from "@ringlet/domain/fasting/fastSchema";
import { fastsDeleted } from "@ringlet/store/fasting/fastsSlice";
import { endFast, type FastThunk, restoreFast, startFast } from "@ringlet/store/fasting/fastThunks";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";
import { useShowUndo } from "../common/overlays/useShowUndo";

export function useFastActions() {
  const { t } = useTranslation("fasting");
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const showUndo = useShowUndo();

  /** Returns whether the change was saved, and shows the reason if it was not. */
  function applyChange(thunk: FastThunk): boolean {
    const issue = dispatch(thunk);
    showSnackbar(issue && { message: t(`issues.${issue}`) });
    return issue === null;
  }

  function handleEnd(openFast: Fast) {
    if (applyChange(endFast())) showUndo(t("ended"), () => applyChange(restoreFast(openFast)));
  }

  function handleDelete(fast: Fast) {
    dispatch(fastsDeleted([fast.id]));
    showUndo(t("deleted"), () => applyChange(restoreFast(fast)));
  }

  return { handleStart: () => applyChange(startFast()), handleEnd, handleDelete };
}
