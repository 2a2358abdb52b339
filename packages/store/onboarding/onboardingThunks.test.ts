import { EASY_START_IDEAS } from "@ringlet/ideas/starterPacks";
import { buildRoom } from "@ringlet/test/builders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { selectHabits } from "../habits/habitSelectors";
import { selectRooms } from "../rooms/roomSelectors";
import { selectListedItemIds } from "../today/todaySelectors";
import { completeOnboarding } from "./onboardingThunks";

const settings = { onboarded: false };
const kitchen = { name: "Kitchen", type: "kitchen" } as const;

test("a habit is created at the Easy level with its first cue", async () => {
  const { store } = await openTestStore({ data: { settings } });

  store.dispatch(completeOnboarding({ habitIdeas: EASY_START_IDEAS }));

  expect(selectHabits(store.getState())).toMatchObject(
    EASY_START_IDEAS.map(({ id, cues }) => ({ sourceIdeaId: id, ideaLevel: "easy", cue: cues[0] })),
  );
});

test("a created room has a task on Today", async () => {
  const { store } = await openTestStore({ data: { settings } });

  store.dispatch(completeOnboarding({ rooms: [kitchen] }));

  expect(selectListedItemIds(store.getState(), "rooms")).not.toEqual([]);
});

test("a call after onboarding has ended creates nothing", async () => {
  const { store } = await openTestStore({ data: { settings } });
  store.dispatch(completeOnboarding());

  store.dispatch(completeOnboarding({ rooms: [kitchen] }));

  expect(selectRooms(store.getState())).toEqual({});
});

test("an existing room of the same type is not duplicated", async () => {
  const room = buildRoom({ type: "kitchen" });
  const { store } = await openTestStore({ data: { settings, rooms: [room] } });

  store.dispatch(completeOnboarding({ rooms: [kitchen] }));

  expect(Object.values(selectRooms(store.getState()))).toEqual([room]);
});
