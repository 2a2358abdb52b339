import type { ReactElement } from "react";
import { FlexWidget } from "react-native-android-widget";
import type { Theme } from "../../theme/theme";
import { WidgetText } from "./WidgetText";

type WidgetSummaryProps = { ring: ReactElement; title: string; subtitle: string; theme: Theme };

export function WidgetSummary({ ring, title, subtitle, theme }: WidgetSummaryProps) {
  return (
    <FlexWidget style={{ flexDirection: "row", alignItems: "center", paddingHorizontal: 6 }}>
      {ring}
      <FlexWidget style={{ marginLeft: 12 }}>
        <WidgetText text={title} variant="title" theme={theme} />
        <WidgetText text={subtitle} variant="body" tone="textSecondary" theme={theme} />
      </FlexWidget>
    </FlexWidget>
  );
}
