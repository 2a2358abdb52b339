import { useNavigation } from "@react-navigation/native";
import { describeInterval } from "@ringlet/i18n/describeSchedule";
import type { ChoreIdea } from "@ringlet/ideas/choreIdeas";
import { selectItemsByIdeaId } from "@ringlet/store/ideas/addedIdeas";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { IconButton } from "../common/controls/IconButton";
import { ListRow } from "../common/lists/ListRow";

/** Opens the editor filled in from `idea`, or the chore that was already created from it. */
export function ChoreIdeaRow({ idea }: { idea: ChoreIdea }) {
  const { t } = useTranslation("recurringItems");
  const navigation = useNavigation();
  const itemId = useAppSelector((state) => selectItemsByIdeaId(state)[idea.id]?.id);
  const openEditor = () => navigation.navigate("ChoreEditor", { ideaId: idea.id });

  if (itemId) {
    return (
      <ListRow
        icon={Check}
        hue={idea.hue}
        title={idea.title}
        subtitle={t("ideas.added")}
        onPress={() => navigation.navigate("IntervalItemDetail", { itemId })}
      />
    );
  }
  return (
    <ListRow
      icon={ITEM_ICONS[idea.icon]}
      hue={idea.hue}
      title={idea.title}
      subtitle={describeInterval(idea)}
      onPress={openEditor}
      trailing={
        <IconButton
          variant="muted"
          icon={Plus}
          label={t("ideas.add", { name: idea.title })}
          onPress={openEditor}
        />
      }
    />
  );
}
