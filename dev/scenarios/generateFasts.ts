import type { UserData } from "@ringlet/store/userData";

export function generateFasts(): Partial<UserData> {
  return {};
}
