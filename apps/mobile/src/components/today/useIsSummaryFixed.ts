import { useWindowDimensions } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";

const MIN_WINDOW_HEIGHT = 700;

/** On a short screen or with large text, the summary scrolls with the list to leave room for rows. */
export function useIsSummaryFixed(): boolean {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return height >= MIN_WINDOW_HEIGHT && !isLargeText;
}
