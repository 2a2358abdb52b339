import type { Room } from "@ringlet/domain/rooms/roomSchema";
import { createRecordMapSlice } from "../records/createRecordMapSlice";

export const roomsSlice = createRecordMapSlice<Room>("rooms");

export const { saved: roomsSaved, deleted: roomsDeleted } = roomsSlice.actions;
