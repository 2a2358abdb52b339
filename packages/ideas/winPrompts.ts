import winPrompts from "./data/winPrompts.json";
import type { WinPrompt } from "./ideaSchema";

// catalog.test.ts validates the file against its schema.
export const WIN_PROMPTS = winPrompts as WinPrompt[];
