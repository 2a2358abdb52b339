import { roomTypeSchema } from "@ringlet/domain/rooms/roomSchema";
import { HABIT_IDEAS } from "@ringlet/ideas/catalog";
import { createHabitDraft } from "@ringlet/ideas/habitLevels";
import { selectHabits } from "@ringlet/store/habits/habitSelectors";
import { createHabit } from "@ringlet/store/habits/habitThunks";
import { addHabitIdea } from "@ringlet/store/ideas/addedIdeas";
import { selectLevelOffer } from "@ringlet/store/ideas/ideaSelectors";
import {
  acceptLevelOffer,
  dismissLevelOffer,
  revertLevelChange,
} from "@ringlet/store/ideas/levelOfferThunks";
import { completeOnboarding } from "@ringlet/store/onboarding/onboardingThunks";
import type { AppThunk } from "@ringlet/store/storeTypes";
import type { UserData } from "@ringlet/store/userData";
import fc from "fast-check";
import { defineAction, defineRecordAction } from "./defineAction";
import { textArbitrary } from "./valueArbitraries";

const listIdeaHabits = ({ items }: UserData) =>
  Object.values(items)
    .filter((item) => item.kind === "habit")
    .filter(({ ideaLevel }) => ideaLevel !== null);

const habitIdea = fc.constantFrom(...HABIT_IDEAS);
const ideaLevel = fc.constantFrom("easy", "regular", "stretch");
const starterRoom = fc.record({
  name: textArbitrary,
  type: fc.constantFrom(...roomTypeSchema.options),
});
const starterSelection = fc.record({
  habitIdeas: fc.array(habitIdea, { maxLength: 3 }),
  rooms: fc.array(starterRoom, { maxLength: 2 }),
});

function acceptEveryLevelOffer(shouldRevert: boolean): AppThunk {
  return (dispatch, getState) => {
    for (const habit of selectHabits(getState())) {
      const offer = selectLevelOffer(getState(), habit);
      if (!offer) continue;
      dispatch(acceptLevelOffer(habit.id, offer));
      if (shouldRevert) dispatch(revertLevelChange(habit));
    }
  };
}

export const IDEA_ACTIONS = [
  defineAction("completeOnboarding", [starterSelection], completeOnboarding),
  defineAction("addHabitIdea", [habitIdea], addHabitIdea),
  defineAction("createIdeaHabit", [habitIdea, ideaLevel], (idea, level) =>
    createHabit(createHabitDraft(idea, level)),
  ),
  defineAction("acceptEveryLevelOffer", [fc.boolean()], acceptEveryLevelOffer),
  defineRecordAction("dismissLevelOffer", listIdeaHabits, [], ({ id }) => dismissLevelOffer(id)),
];
