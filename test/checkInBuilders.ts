import { type CheckIn, checkInSchema } from "@ringlet/domain/checkIns/checkInSchema";

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return checkInSchema.parse({ id: "check-in-1", date: "2027-10-14", mood: 4, ...overrides });
}
