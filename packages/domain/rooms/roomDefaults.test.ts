import { buildRoom } from "@ringlet/test/builders";
import { expect, test } from "vitest";
import { getDefaultRoomType, getUniqueRoomName } from "./roomDefaults";
import { type RoomType, roomTypeSchema } from "./roomSchema";

test.each<[RoomType[], RoomType]>([
  [[], "kitchen"],
  [["kitchen", "bedroom"], "bathroom"],
  [roomTypeSchema.options, "other"],
])("with the types %j in use, the default type is %s", (types, expectedType) => {
  const rooms = types.map((type) => buildRoom({ type }));

  expect(getDefaultRoomType(rooms)).toBe(expectedType);
});

test.each([
  [["Kitchen"], "Bedroom"],
  [["bedroom"], "Bedroom 2"],
  [["Bedroom", "Bedroom 2"], "Bedroom 3"],
  [["Bedroom 2"], "Bedroom"],
])("with the names %j in use, a bedroom is named %s", (names, expectedName) => {
  const rooms = names.map((name) => buildRoom({ name }));

  expect(getUniqueRoomName("Bedroom", rooms)).toBe(expectedName);
});
