import type { UserData } from "@ringlet/store/userData";

export function generateTrackers(): Partial<UserData> {
  return {};
}
