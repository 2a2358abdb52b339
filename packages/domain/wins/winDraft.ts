import type { z } from "zod";
import { localDateSchema } from "../records/fieldSchemas";
import { winSchema } from "./winSchema";

export const winDraftSchema = winSchema.pick({ text: true }).extend({
  /** Null means the date on which the win is saved. */
  date: localDateSchema.nullable(),
});
export type WinDraft = z.infer<typeof winDraftSchema>;

/** Keeps any existing `text`, and adds `prompt` on a new line. */
export function appendPrompt(text: string, prompt: string): string {
  return `${text.trimEnd()}\n${prompt}`.trimStart();
}
