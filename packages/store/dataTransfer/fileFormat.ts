import { settingsSchema } from "@ringlet/domain/settings/settingsSchema";
import type { z } from "zod";
import type { UserData } from "../userData";

// The values of a file's `format` field. docs/data-format.md describes each format.
export const EXPORT_FORMAT = "ringlet";
export const ENCRYPTED_FORMAT = "ringlet-encrypted";
export const STORAGE_COPY_FORMAT = "ringlet-storage";

export const MAX_FILE_SIZE_MB = 64;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

export const portableSettingsSchema = settingsSchema.omit({
  ageConfirmed18: true,
  onboarded: true,
});
export type PortableSettings = z.infer<typeof portableSettingsSchema>;

/** The user's data without its device-bound fields. */
export type PortableData = Omit<UserData, "deviceState" | "settings"> & {
  settings: PortableSettings;
};
