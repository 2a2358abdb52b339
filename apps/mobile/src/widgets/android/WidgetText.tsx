import { TextWidget } from "react-native-android-widget";
import type { ColorToken, Theme } from "../../theme/theme";
import { getHexColor } from "./getHexColor";

const FONT_SIZES = { title: 19, label: 13, body: 13 };

type WidgetTextProps = {
  text: string;
  variant: keyof typeof FONT_SIZES;
  tone?: ColorToken;
  theme: Theme;
};

export function WidgetText({ text, variant, tone = "text", theme }: WidgetTextProps) {
  const style = {
    color: getHexColor(theme, tone),
    fontFamily: theme.fonts[variant],
    fontSize: FONT_SIZES[variant],
  };
  return <TextWidget text={text} maxLines={2} truncate="END" style={style} />;
}
