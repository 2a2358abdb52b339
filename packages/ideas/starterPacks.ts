import { type RoomType, roomTypeSchema } from "@ringlet/domain/rooms/roomSchema";
import { findHabitIdea } from "./catalog";
import packIds from "./data/starterPacks.json";
import type { HabitIdea } from "./ideaSchema";

type StarterRoom = { kind: "room"; id: RoomType };

export type StarterOption = HabitIdea | StarterRoom;

type StarterPack = { id: "habits" | "home" | "focus"; options: StarterOption[] };

function getHabitIdea(ideaId: string): HabitIdea {
  const idea = findHabitIdea(ideaId);
  if (!idea) throw new Error(`starterPacks.json has the unknown habit idea id "${ideaId}"`);
  return idea;
}

function createStarterRoom(roomType: string): StarterRoom {
  return { kind: "room", id: roomTypeSchema.parse(roomType) };
}

export const EASY_START_IDEAS = packIds.easyStart.map(getHabitIdea);

export const STARTER_PACKS: StarterPack[] = [
  { id: "habits", options: packIds.habits.map(getHabitIdea) },
  { id: "home", options: packIds.home.map(createStarterRoom) },
  { id: "focus", options: packIds.focus.map(getHabitIdea) },
];
