import type { LucideIcon } from "lucide-react-native";
import { useWindowDimensions } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import type { Action } from "../common/controls/Button";
import { ChoiceChip } from "../common/controls/ChoiceChip";
import { IconButton } from "../common/controls/IconButton";

/** In a narrower window the label would leave too little width for the card's text. */
const MIN_LABELLED_WINDOW_WIDTH = 375;

/** The button at the end of a card. It shows its label only where there is enough width. */
export function CardButton(buttonProps: Action & { icon: LucideIcon }) {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  if (isLargeText || width < MIN_LABELLED_WINDOW_WIDTH) {
    return <IconButton {...buttonProps} variant="muted" />;
  }
  return <ChoiceChip {...buttonProps} type="button" />;
}
