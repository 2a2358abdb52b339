import type { ScreenDefinition } from "../support/screenDefinition";

export const TRACKER_SCREENS: ScreenDefinition[] = [];
