import type { ScreenDefinition } from "../support/screenDefinition";

export const FASTING_SCREENS: ScreenDefinition[] = [];
