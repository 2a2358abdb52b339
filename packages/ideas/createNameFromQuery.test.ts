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
  expect(createNameFromQuery(`A${"🎉".repeat(40)}`)).toBe(`A${"🎉".repeat(29)}`);
});

test("the first letter is capitalised", () => {
  expect(createNameFromQuery("stop biting nails")).toBe("Stop biting nails");
});

test("a first word with a capital is unchanged", () => {
  expect(createNameFromQuery("iPad off by nine")).toBe("iPad off by nine");
});

test.each(["i want to", "I’d like to", "how do i", "help me", "remind me to"])(
  "the request prefix %j is removed",
  (prefix) => {
    expect(createNameFromQuery(`${prefix} learn Korean`)).toBe("Learn Korean");
  },
);

test.each(["I want to", "I don’t want to be late", "Help me with maths", "Need tomatoes"])(
  "%j has no removable prefix",
  (query) => {
    expect(createNameFromQuery(query)).toBe(query);
  },
);
