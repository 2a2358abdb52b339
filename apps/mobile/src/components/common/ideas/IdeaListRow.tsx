import { i18n } from "@ringlet/i18n/i18n";
import { selectItemsByIdeaId } from "@ringlet/store/ideas/addedIdeas";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useAppSelector } from "../../../hooks/storeHooks";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { ChoiceChip } from "../controls/ChoiceChip";
import { IconButton } from "../controls/IconButton";
import { ListRow, type RowContentProps } from "../lists/ListRow";

const t = i18n.getFixedT(null, "ideas");

type IdeaListRowProps = RowContentProps & {
  ideaId: string;
  onPress(): void;
  onAdd(): void;
  onOpenItem(itemId: string): void;
};

/** A row with a plus button. Once an item was created from `ideaId`, it opens that item instead. */
export function IdeaListRow({ ideaId, onPress, onAdd, onOpenItem, ...content }: IdeaListRowProps) {
  const isLargeText = useIsLargeText();
  const addedItem = useAppSelector((state) => selectItemsByIdeaId(state)[ideaId]);
  const name = content.title;

  if (!addedItem) {
    const addButton = (
      <IconButton variant="muted" icon={Plus} label={t("row.add", { name })} onPress={onAdd} />
    );
    return <ListRow {...content} onPress={onPress} trailing={addButton} />;
  }

  const openItem = () => onOpenItem(addedItem.id);
  // With large text the chip would take half of the row's width.
  if (isLargeText) return <ListRow {...content} subtitle={t("row.added")} onPress={openItem} />;
  return (
    <ListRow
      {...content}
      onPress={openItem}
      trailing={
        <ChoiceChip
          type="button"
          icon={Check}
          label={t("row.added")}
          accessibilityLabel={t("row.openAdded", { name })}
          onPress={openItem}
        />
      }
    />
  );
}
