import type { ScreenDefinition } from "../support/screenDefinition";

export const YEAR_SCREENS: ScreenDefinition[] = [];
