import type { ScreenDefinition } from "../support/screenDefinition";

export const ROOM_SCREENS: ScreenDefinition[] = [];
