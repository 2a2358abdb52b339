import type { ScreenDefinition } from "../support/screenDefinition";

export const DATA_TRANSFER_SCREENS: ScreenDefinition[] = [];
