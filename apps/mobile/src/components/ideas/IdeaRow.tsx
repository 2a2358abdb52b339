import { useNavigation } from "@react-navigation/native";
import { getIdeaHue, getIdeaTitle } from "@ringlet/ideas/catalog";
import type { Idea } from "@ringlet/ideas/ideaSchema";
import { selectItemsByIdeaId } from "@ringlet/store/ideas/addedIdeas";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { describeAddedIdea, describeIdea } from "../common/ideas/describeIdea";
import { IdeaListRow } from "../common/ideas/IdeaListRow";
import { useOpenIdeaEditor } from "../common/ideas/useOpenIdeaEditor";

const ROUTE_NAMES = {
  habit: { idea: "HabitIdea", item: "HabitDetail" },
  goal: { idea: "GoalIdea", item: "GoalDetail" },
} as const;

type IdeaRowProps = { idea: Idea; subtitle?: string; titleTestId?: string };

/** The row opens the idea and its plus opens the editor. Once added, it opens the user's item. */
export function IdeaRow({ idea, subtitle, titleTestId }: IdeaRowProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const openIdeaEditor = useOpenIdeaEditor();
  const addedItem = useAppSelector((state) => selectItemsByIdeaId(state)[idea.id]);
  const routeNames = ROUTE_NAMES[idea.kind];
  // The idea's schedule is not shown for an added item, whose own schedule may differ.
  const addedSubtitle = addedItem && describeAddedIdea(idea, addedItem);

  return (
    <IdeaListRow
      ideaId={idea.id}
      icon={ITEM_ICONS[idea.icon]}
      hue={getIdeaHue(idea)}
      title={getIdeaTitle(idea)}
      titleTestId={titleTestId}
      subtitle={addedSubtitle ?? subtitle ?? describeIdea(idea, formatters)}
      onPress={() => navigation.navigate(routeNames.idea, { ideaId: idea.id })}
      onAdd={() => openIdeaEditor(idea)}
      onOpenItem={(itemId) => navigation.navigate(routeNames.item, { itemId })}
    />
  );
}
