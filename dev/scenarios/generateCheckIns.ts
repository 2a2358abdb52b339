import type { UserData } from "@ringlet/store/userData";

export function generateCheckIns(): Partial<UserData> {
  return {};
}
