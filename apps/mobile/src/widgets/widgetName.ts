/** Must equal the `name` that app.config.ts passes to both widget plugins. */
export const WIDGET_NAME = "TodayWidget";
