import { useNavigation } from "@react-navigation/native";
import { getIdeaHue, getIdeaTitle } from "@ringlet/ideas/catalog";
import type { Idea } from "@ringlet/ideas/ideaSchema";
import { selectIdeaRecommendations } from "@ringlet/store/ideas/ideaSelectors";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Flag from "lucide-react-native/icons/flag";
import House from "lucide-react-native/icons/house";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Repeat from "lucide-react-native/icons/repeat";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../hooks/storeHooks";
import { ITEM_ICONS } from "../../../theme/itemIcons";
import { describeRecommendation } from "../ideas/describeIdea";
import { useOpenIdeaEditor } from "../ideas/useOpenIdeaEditor";
import { SectionHeading } from "../layout/SectionHeading";
import { ListRow } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";
import { BottomSheet } from "../overlays/BottomSheet";

const RECOMMENDATION_COUNT = 2;

const OPTIONS = [
  { key: "habit", routeName: "HabitEditor", icon: Repeat, hue: "blue" },
  { key: "goal", routeName: "GoalEditor", icon: Flag, hue: "amber" },
  { key: "room", routeName: "RoomEditor", icon: House, hue: "teal" },
  { key: "chore", routeName: "ChoreEditor", icon: CalendarCheck, hue: "green" },
  { key: "person", routeName: "PersonEditor", icon: UserRound, hue: "rose" },
] as const;

/** The menu behind the Add buttons of Today and Home. */
export function AddItemSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(["items", "ideas"]);
  const navigation = useNavigation();
  const openIdeaEditor = useOpenIdeaEditor();
  const recommendations = useAppSelector((state) => selectIdeaRecommendations(state, "habit"));

  function openRoute(routeName: (typeof OPTIONS)[number]["routeName"] | "IdeaPicker") {
    onClose();
    navigation.navigate(routeName);
  }

  function openRecommendation(idea: Idea) {
    onClose();
    openIdeaEditor(idea);
  }

  return (
    <BottomSheet title={t("add.title")} onClose={onClose}>
      <RowGroup>
        {OPTIONS.map(({ key, routeName, icon, hue }) => (
          <ListRow
            key={key}
            icon={icon}
            hue={hue}
            title={t(`add.${key}.title`)}
            subtitle={t(`add.${key}.description`)}
            onPress={() => openRoute(routeName)}
          />
        ))}
      </RowGroup>
      <SectionHeading title={t("ideas:recommendations.title")} />
      <RowGroup>
        {recommendations.slice(0, RECOMMENDATION_COUNT).map((recommendation) => (
          <ListRow
            key={recommendation.idea.id}
            icon={ITEM_ICONS[recommendation.idea.icon]}
            hue={getIdeaHue(recommendation.idea)}
            title={getIdeaTitle(recommendation.idea)}
            subtitle={describeRecommendation(recommendation)}
            onPress={() => openRecommendation(recommendation.idea)}
          />
        ))}
        <ListRow
          icon={Lightbulb}
          hue="violet"
          title={t("add.ideas.title")}
          subtitle={t("add.ideas.description")}
          onPress={() => openRoute("IdeaPicker")}
        />
      </RowGroup>
    </BottomSheet>
  );
}
