import type { ScreenDefinition } from "../support/screenDefinition";

export const IDEA_SCREENS: ScreenDefinition[] = [];
