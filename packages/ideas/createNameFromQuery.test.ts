import { habitDraftSchema } from "@ringlet/domain/habits/habitSchema";
import { expect, test } from "vitest";
import { createNameFromQuery } from "./createNameFromQuery";

test("whitespace is collapsed", () => {
  expect(createNameFromQuery("  Feed \n the   axolotl ")).toBe("Feed the axolotl");
});

test("a long query becomes a valid habit name", () => {
  const name = createNameFromQuery("juggle ".repeat(500));
  expect(habitDraftSchema.shape.name.parse(name)).toBe(name);
});

test("truncation does not split a surrogate pair", () => {
  expect(createNameFromQuery(`a${"🎉".repeat(40)}`)).toBe(`a${"🎉".repeat(29)}`);
});
