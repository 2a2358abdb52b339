import type { UserData } from "@ringlet/store/userData";

export function generateFocusSessions(): Partial<UserData> {
  return {};
}
