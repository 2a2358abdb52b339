import type { UserDataOverrides } from "./builders";
import type { TestServices } from "./createTestServices";

/** A Thursday. */
export const TODAY = "2027-10-14";

/** In local time. */
export const DEFAULT_NOW = `${TODAY}T10:00`;

export type LaunchOptions = {
  /** What the storage holds at launch. Ignored when `services.storage` is given. */
  data?: UserDataOverrides;
  /** A timestamp, or a local date and time. */
  now?: string | number;
  services?: Partial<TestServices>;
};
