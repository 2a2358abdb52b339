import type { ScreenDefinition } from "../support/screenDefinition";

export const APP_LOCK_SCREENS: ScreenDefinition[] = [];
