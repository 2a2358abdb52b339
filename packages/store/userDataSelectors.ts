import type { RootState } from "./storeTypes";
import { EMPTY_USER_DATA, type UserData } from "./userData";

const SLICE_NAMES = Object.keys(EMPTY_USER_DATA) as (keyof UserData)[];

/** Whether the user has created anything, in any section. */
export function selectHasRecords({ data }: RootState): boolean {
  return SLICE_NAMES.some((name) => name !== "settings" && Object.keys(data[name]).length > 0);
}
