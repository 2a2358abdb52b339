import type { ScreenDefinition } from "../support/screenDefinition";

export const FOCUS_SCREENS: ScreenDefinition[] = [];
