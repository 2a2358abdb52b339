import { useNavigation } from "@react-navigation/native";
import { describeInterval } from "@ringlet/i18n/describeSchedule";
import type { ChoreIdea } from "@ringlet/ideas/choreIdeas";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { IdeaListRow } from "../common/ideas/IdeaListRow";

export function ChoreIdeaRow({ idea }: { idea: ChoreIdea }) {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate("ChoreEditor", { ideaId: idea.id });

  return (
    <IdeaListRow
      ideaId={idea.id}
      icon={ITEM_ICONS[idea.icon]}
      hue={idea.hue}
      title={idea.title}
      subtitle={describeInterval(idea)}
      onPress={openEditor}
      onAdd={openEditor}
      onOpenItem={(itemId) => navigation.navigate("IntervalItemDetail", { itemId })}
    />
  );
}
