import type { ScreenDefinition } from "../support/screenDefinition";

export const BACKUP_SCREENS: ScreenDefinition[] = [];
