import type { ScreenDefinition } from "../support/screenDefinition";

export const WIN_SCREENS: ScreenDefinition[] = [];
