import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { previewWidgetActions } from "@ringlet/domain/widget/previewWidgetActions";
import { createDayDescriber, describeUnavailableWidget } from "@ringlet/i18n/describeWidgetDay";
import { type ColorScheme, createTheme } from "../../theme/theme";
import { AndroidWidget } from "./AndroidWidget";
import type { WidgetState } from "./widgetStorage";

type RenderOptions = { date: LocalDate; height: number; pageIndex: number };

/** Returns both colour schemes, because the launcher switches between them without the app. */
export function renderAndroidWidget(
  { snapshot, queue }: WidgetState,
  { date, height, pageIndex }: RenderOptions,
) {
  const days = snapshot ? previewWidgetActions(snapshot, queue) : [];
  const day = days.find((snapshotDay) => snapshotDay.date === date);
  const content = snapshot && day ? createDayDescriber(snapshot)(day) : describeUnavailableWidget();

  function renderColorScheme(colorScheme: ColorScheme) {
    const theme = createTheme(snapshot?.look ?? "playful", colorScheme);
    return (
      <AndroidWidget
        content={content}
        theme={theme}
        height={height}
        requestedPageIndex={pageIndex}
      />
    );
  }

  return { light: renderColorScheme("light"), dark: renderColorScheme("dark") };
}
