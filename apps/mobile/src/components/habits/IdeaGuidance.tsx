import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { findHabitIdea } from "@ringlet/ideas/catalog";
import { selectDoneDateCount } from "@ringlet/store/completions/completionSelectors";
import { selectLevelOffer } from "@ringlet/store/ideas/ideaSelectors";
import { useAppSelector } from "../../hooks/storeHooks";
import { FirstStepCard } from "../common/ideas/FirstStepCard";
import { LevelOfferCard } from "./LevelOfferCard";

/** For a habit from an idea: the first step until its first Completion, and any level offer. */
export function IdeaGuidance({ habit }: { habit: Habit }) {
  const idea = findHabitIdea(habit.sourceIdeaId);
  const hasCompletion = useAppSelector((state) => selectDoneDateCount(state, habit.id) > 0);
  const offer = useAppSelector((state) => selectLevelOffer(state, habit));

  return (
    <>
      {idea && !hasCompletion && !habit.archived && <FirstStepCard idea={idea} />}
      {offer && <LevelOfferCard habit={habit} offer={offer} />}
    </>
  );
}
