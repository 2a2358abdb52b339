import { Pressable } from "react-native";
import { SelectionMark } from "../controls/SelectionMark";
import { getRowLabel, RowContent, type RowContentProps } from "./ListRow";

type ChoiceRowProps = RowContentProps & {
  type: "radio" | "checkbox";
  isSelected: boolean;
  onPress(): void;
};

export function ChoiceRow({ type, isSelected, onPress, ...content }: ChoiceRowProps) {
  const isHighlighted = type === "radio" && isSelected;

  return (
    <Pressable
      role={type}
      aria-label={getRowLabel(content)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 px-3.5 active:opacity-70 ${isHighlighted ? "bg-muted" : "bg-surface"}`}
    >
      <RowContent {...content} />
      <SelectionMark isSelected={isSelected} hue={content.hue} />
    </Pressable>
  );
}
