import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from "react-native-android-widget";
import type { Theme } from "../../theme/theme";
import { getHexColor } from "./getHexColor";
import { createSvg } from "./widgetSvg";

type WidgetRingProps = {
  size: number;
  /** SVG elements. */
  shapes: string;
  /** Shown in the centre. It must fit `size`, so it ignores the system's text size. */
  text?: string;
  theme: Theme;
};

export function WidgetRing({ size, shapes, text = "", theme }: WidgetRingProps) {
  const bounds = { width: size, height: size };
  const textStyle = {
    color: getHexColor(theme, "text"),
    fontFamily: theme.fonts.label,
    fontSize: Math.round(size * (text.length > 3 ? 0.23 : 0.32)),
  };

  return (
    <OverlapWidget style={bounds}>
      <SvgWidget svg={createSvg(shapes)} style={bounds} />
      <FlexWidget style={{ ...bounds, alignItems: "center", justifyContent: "center" }}>
        <TextWidget text={text} allowFontScaling={false} style={textStyle} />
      </FlexWidget>
    </OverlapWidget>
  );
}
