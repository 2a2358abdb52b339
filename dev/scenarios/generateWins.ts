import type { UserData } from "@ringlet/store/userData";

export function generateWins(): Partial<UserData> {
  return {};
}
