import type { ScreenDefinition } from "../support/screenDefinition";

export const GOAL_SCREENS: ScreenDefinition[] = [];
