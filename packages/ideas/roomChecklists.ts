import type { RoomType } from "@ringlet/domain/rooms/roomSchema";
import type { RoomTask } from "@ringlet/domain/rooms/roomTaskSchema";
import roomChecklists from "./data/roomChecklists.json";

type ChecklistEntry = Pick<RoomTask, "id" | "title" | "everyDays">;
type RoomChecklist = Record<RoomTask["tier"], ChecklistEntry[]>;

export const ROOM_CHECKLISTS: Record<RoomType, RoomChecklist> = roomChecklists;
