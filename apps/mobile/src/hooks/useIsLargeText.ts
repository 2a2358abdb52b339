import { useWindowDimensions } from "react-native";
import { useServices } from "./useServices";

const LARGE_FONT_SCALE = 1.3;

/** Whether the system text size is large enough that rows and grids should stack. */
export function useIsLargeText(): boolean {
  // A change of the text size is a dimensions event, so this subscription causes a re-render.
  useWindowDimensions();
  return useServices().deviceSettings.getFontScale() >= LARGE_FONT_SCALE;
}
