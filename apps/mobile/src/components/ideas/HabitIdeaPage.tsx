import type { IdeaLevel } from "@ringlet/domain/habits/habitSchema";
import { HABIT_IDEAS } from "@ringlet/ideas/catalog";
import { createHabitDraft } from "@ringlet/ideas/habitLevels";
import { listSupportedGoalIdeas } from "@ringlet/ideas/relatedIdeas";
import { selectItemsByIdeaId } from "@ringlet/store/ideas/addedIdeas";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { ChoiceGroup } from "../common/controls/ChoiceGroup";
import { FirstStepCard } from "../common/ideas/FirstStepCard";
import { SectionHeading } from "../common/layout/SectionHeading";
import { RowGroup } from "../common/lists/RowGroup";
import { AddedHabitScreen } from "./AddedHabitScreen";
import { getCatalogEntry } from "./getCatalogEntry";
import { IdeaDetailScreen } from "./IdeaDetailScreen";
import { IdeaRow } from "./IdeaRow";
import { LevelPicker } from "./LevelPicker";

export function HabitIdeaPage({ navigation, route }: PageProps<"HabitIdea">) {
  const { t } = useTranslation("ideas");
  const idea = getCatalogEntry(HABIT_IDEAS, route.params.ideaId);
  const goalIdeas = listSupportedGoalIdeas(idea);
  const habit = useAppSelector((state) => selectItemsByIdeaId(state)[idea.id]);
  const [level, setLevel] = useState<IdeaLevel>("easy");
  const [cueIndex, setCueIndex] = useState(0);

  function openEditor() {
    const draft = createHabitDraft(idea, level, idea.cues[cueIndex]);
    navigation.navigate("HabitEditor", { draft });
  }

  if (habit) return <AddedHabitScreen idea={idea} habitId={habit.id} />;
  return (
    <IdeaDetailScreen
      idea={idea}
      footer={<Button icon={Plus} label={t("use")} onPress={openEditor} />}
    >
      <SectionHeading title={t("habit.level")} />
      <LevelPicker idea={idea} value={level} onChange={setLevel} />
      <SectionHeading title={t("habit.cue")} />
      <ChoiceGroup<number>
        label={t("habit.cue")}
        options={idea.cues.map((cue, index) => ({ value: index, label: cue }))}
        value={cueIndex}
        onChange={setCueIndex}
      />
      <FirstStepCard idea={idea} />
      {goalIdeas.length > 0 && (
        <>
          <SectionHeading title={t("habit.relatedGoals")} />
          <RowGroup>
            {goalIdeas.map((goalIdea) => (
              <IdeaRow key={goalIdea.id} idea={goalIdea} />
            ))}
          </RowGroup>
        </>
      )}
    </IdeaDetailScreen>
  );
}
