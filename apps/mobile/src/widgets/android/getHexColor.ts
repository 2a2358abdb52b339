import type { HexColor } from "react-native-android-widget";
import type { ColorToken, Theme } from "../../theme/theme";

/** TypeScript widens the hex literals of tokens.json to `string`. */
export function getHexColor({ colors }: Theme, token: ColorToken): HexColor {
  return colors[token] as HexColor;
}
