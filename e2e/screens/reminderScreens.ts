import type { ScreenDefinition } from "../support/screenDefinition";

export const REMINDER_SCREENS: ScreenDefinition[] = [];
