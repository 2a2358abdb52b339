import { joinDetails } from "@ringlet/i18n/joinDetails";
import { GOAL_IDEAS, getIdeaHue } from "@ringlet/ideas/catalog";
import { listSupportingHabitIdeas } from "@ringlet/ideas/relatedIdeas";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import type { PageProps } from "../../navigation/routes";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { Button } from "../common/controls/Button";
import { AppText } from "../common/display/AppText";
import { describeSupportingHabit } from "../common/ideas/describeIdea";
import { SectionHeading } from "../common/layout/SectionHeading";
import { ChoiceRow } from "../common/lists/ChoiceRow";
import { RowGroup } from "../common/lists/RowGroup";
import { getCatalogEntry } from "./getCatalogEntry";
import { IdeaDetailScreen } from "./IdeaDetailScreen";
import { useGoalIdeaPage } from "./useGoalIdeaPage";

export function GoalIdeaPage({ route }: PageProps<"GoalIdea">) {
  const { t } = useTranslation("ideas");
  const isLargeText = useIsLargeText();
  const formatters = useFormatters();
  const today = useToday();
  const idea = getCatalogEntry(GOAL_IDEAS, route.params.ideaId);
  const { draft, addedHabitIdeaIds, toggleMilestone, toggleHabitIdea, openEditor } =
    useGoalIdeaPage(idea);
  const footnote = joinDetails(
    t("goal.duration", { count: idea.weeks }),
    t("goal.dueDate", { date: formatters.formatShortDate(draft.dueDate, today) }),
  );

  return (
    <IdeaDetailScreen
      idea={idea}
      footnote={footnote}
      footer={<Button icon={Plus} label={t("use")} onPress={openEditor} />}
    >
      <SectionHeading
        title={t("goal.milestones")}
        trailing={
          !isLargeText && (
            <AppText variant="control" tone="accentText">
              {t("goal.selectedCount", {
                count: draft.milestoneTitles.length,
                total: idea.milestones.length,
              })}
            </AppText>
          )
        }
      />
      <RowGroup>
        {idea.milestones.map((title) => (
          <ChoiceRow
            key={title}
            type="checkbox"
            hue={draft.hue}
            title={title}
            isSelected={draft.milestoneTitles.includes(title)}
            onPress={() => toggleMilestone(title)}
          />
        ))}
      </RowGroup>
      <SectionHeading title={t("goal.habits", { count: idea.habitIds.length })} />
      <RowGroup>
        {listSupportingHabitIdeas(idea).map((habitIdea) => (
          <ChoiceRow
            key={habitIdea.id}
            type="checkbox"
            icon={ITEM_ICONS[habitIdea.icon]}
            hue={getIdeaHue(habitIdea)}
            title={habitIdea.title}
            subtitle={
              addedHabitIdeaIds.includes(habitIdea.id)
                ? t("goal.existingHabit")
                : describeSupportingHabit(habitIdea, formatters)
            }
            isSelected={draft.habitIdeaIds.includes(habitIdea.id)}
            onPress={() => toggleHabitIdea(habitIdea.id)}
          />
        ))}
      </RowGroup>
    </IdeaDetailScreen>
  );
}
