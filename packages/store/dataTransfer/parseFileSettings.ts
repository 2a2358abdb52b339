import { z } from "zod";
import { type PortableSettings, portableSettingsSchema } from "./fileFormat";
import { listOmittedPaths } from "./omittedFields";
import { parseField } from "./parseField";

const SETTINGS_PATH = ["data", "settings"];

/** A `reminders` value of another shape is reported in `omittedPaths`, and turns reminders off. */
export function parseFileSettings(input: unknown): {
  settings: PortableSettings;
  omittedPaths: string[];
} {
  const fields = parseField(z.looseObject({}).default({}), input, SETTINGS_PATH);
  const { data: reminders } = portableSettingsSchema.shape.reminders.safeParse(fields.reminders);
  const settings = parseField(portableSettingsSchema, { ...fields, reminders }, SETTINGS_PATH);
  const omittedReminderPaths = reminders
    ? listOmittedPaths("settings.reminders.", fields.reminders, reminders)
    : ["settings.reminders"];

  return {
    settings,
    omittedPaths: [...listOmittedPaths("settings.", fields, settings), ...omittedReminderPaths],
  };
}
