import type { ChoreDraft } from "@ringlet/domain/recurringItems/choreSchema";
import type { PersonDraft } from "@ringlet/domain/recurringItems/personSchema";
import { createItemIdentity, saveItems } from "../items/itemThunks";
import type { AppThunk } from "../storeTypes";

export function createChore(draft: ChoreDraft): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(saveItems([{ ...draft, ...createItemIdentity(services), kind: "chore" }]));
  };
}

export function createPerson(draft: PersonDraft): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(saveItems([{ ...draft, ...createItemIdentity(services), kind: "person" }]));
  };
}
