import type { RootState } from "./storeTypes";
import { EMPTY_USER_DATA, type UserData } from "./userData";

const SLICE_NAMES = Object.keys(EMPTY_USER_DATA) as (keyof UserData)[];
const RECORD_SLICE_NAMES = SLICE_NAMES.filter(
  (name) => name !== "settings" && name !== "deviceState",
);

/** Whether the user has created anything, in any section. */
export function selectHasRecords({ data }: RootState): boolean {
  return RECORD_SLICE_NAMES.some((name) => Object.keys(data[name]).length > 0);
}
