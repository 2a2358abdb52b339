import { type Room, type RoomType, roomTypeSchema } from "./roomSchema";

/** Returns the first type that none of `rooms` has, or "other" when every type is in use. */
export function getDefaultRoomType(rooms: readonly Room[]): RoomType {
  const usedTypes = new Set(rooms.map(({ type }) => type));
  return roomTypeSchema.options.find((type) => !usedTypes.has(type)) ?? "other";
}

/** Returns the first of `baseName`, "`baseName` 2" and so on that none of `rooms` has. */
export function getUniqueRoomName(baseName: string, rooms: readonly Room[]): string {
  const usedNames = new Set(rooms.map(({ name }) => name.toLowerCase()));
  let name = baseName;
  for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix++) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}
