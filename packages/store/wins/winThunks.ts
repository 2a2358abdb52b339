import type { WinDraft } from "@ringlet/domain/wins/winDraft";
import { winSchema } from "@ringlet/domain/wins/winSchema";
import type { AppThunk } from "../storeTypes";
import { refreshToday } from "../today/todayThunks";
import { winsSaved } from "./winsSlice";

/** Replaces the win with `winId`, or creates a win when `winId` is omitted. */
export function saveWin(draft: WinDraft, winId?: string): AppThunk {
  return (dispatch, _getState, { createId }) => {
    const date = draft.date ?? dispatch(refreshToday());
    dispatch(winsSaved([winSchema.parse({ id: winId ?? createId(), date, text: draft.text })]));
  };
}
