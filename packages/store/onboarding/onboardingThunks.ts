import type { Room } from "@ringlet/domain/rooms/roomSchema";
import type { HabitIdea } from "@ringlet/ideas/ideaSchema";
import { addHabitIdea } from "../ideas/addedIdeas";
import { selectRooms } from "../rooms/roomSelectors";
import { createRoom } from "../rooms/roomThunks";
import { settingsChanged } from "../settings/settingsSlice";
import type { AppThunk } from "../storeTypes";
import { selectIsOnboarded } from "./onboardingSelectors";

type StarterSelection = { habitIdeas?: HabitIdea[]; rooms?: Pick<Room, "name" | "type">[] };

/**
 * Creates the selected habits and rooms, and ends onboarding. A repeated call does nothing.
 * Imported data can precede onboarding, so a room is left out when one of its type exists.
 */
export function completeOnboarding({
  habitIdeas = [],
  rooms = [],
}: StarterSelection = {}): AppThunk {
  return (dispatch, getState) => {
    if (selectIsOnboarded(getState())) return;
    const existingTypes = Object.values(selectRooms(getState())).map(({ type }) => type);
    const newRooms = rooms.filter(({ type }) => !existingTypes.includes(type));

    for (const idea of habitIdeas) dispatch(addHabitIdea(idea));
    for (const room of newRooms) dispatch(createRoom({ ...room, condition: "moderate" }));
    dispatch(settingsChanged({ onboarded: true }));
  };
}
