import type { ScreenDefinition } from "../support/screenDefinition";

export const RECURRING_ITEM_SCREENS: ScreenDefinition[] = [];
