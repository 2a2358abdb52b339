import type { ScreenDefinition } from "../support/screenDefinition";

export const CHECK_IN_SCREENS: ScreenDefinition[] = [];
