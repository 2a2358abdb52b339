import { expect, test } from "vitest";
import { truncateName } from "./truncateName";

test("keeps a name of 36 characters", () => {
  expect(truncateName("a".repeat(36))).toBe("a".repeat(36));
});

test("ends a longer name with an ellipsis", () => {
  expect(truncateName("a".repeat(37))).toBe(`${"a".repeat(35)}…`);
});

test("does not split a surrogate pair", () => {
  expect(truncateName("🌱".repeat(37))).toBe(`${"🌱".repeat(35)}…`);
});
