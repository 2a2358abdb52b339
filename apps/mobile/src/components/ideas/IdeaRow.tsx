import { useNavigation } from "@react-navigation/native";
import { getIdeaHue, getIdeaTitle } from "@ringlet/ideas/catalog";
import type { Idea } from "@ringlet/ideas/ideaSchema";
import { selectItemsByIdeaId } from "@ringlet/store/ideas/addedIdeas";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { ChoiceChip } from "../common/controls/ChoiceChip";
import { IconButton } from "../common/controls/IconButton";
import { describeIdea } from "../common/ideas/describeIdea";
import { useOpenIdeaEditor } from "../common/ideas/useOpenIdeaEditor";
import { ListRow } from "../common/lists/ListRow";

const ROUTE_NAMES = {
  habit: { idea: "HabitIdea", item: "HabitDetail" },
  goal: { idea: "GoalIdea", item: "GoalDetail" },
} as const;

type IdeaRowProps = { idea: Idea; subtitle?: string; titleTestId?: string };

/** The row opens the idea and its plus opens the editor. Once added, it opens the user's item. */
export function IdeaRow({ idea, subtitle, titleTestId }: IdeaRowProps) {
  const { t } = useTranslation("ideas");
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const openIdeaEditor = useOpenIdeaEditor();
  const addedItem = useAppSelector((state) => selectItemsByIdeaId(state)[idea.id]);
  const routeNames = ROUTE_NAMES[idea.kind];
  const name = getIdeaTitle(idea);
  const content = {
    icon: ITEM_ICONS[idea.icon],
    hue: getIdeaHue(idea),
    title: name,
    titleTestId,
    subtitle: subtitle ?? describeIdea(idea, formatters),
  };

  if (addedItem) {
    const openItem = () => navigation.navigate(routeNames.item, { itemId: addedItem.id });
    // With large text the chip would take half of the row's width.
    if (isLargeText) return <ListRow {...content} subtitle={t("row.added")} onPress={openItem} />;
    return (
      <ListRow
        {...content}
        subtitle={t(`row.location.${addedItem.archived ? "archive" : idea.kind}`)}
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
  return (
    <ListRow
      {...content}
      onPress={() => navigation.navigate(routeNames.idea, { ideaId: idea.id })}
      trailing={
        <IconButton
          variant="muted"
          icon={Plus}
          label={t("row.add", { name })}
          onPress={() => openIdeaEditor(idea)}
        />
      }
    />
  );
}
