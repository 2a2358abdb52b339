import { expect, test } from "vitest";
import { truncateName } from "./truncateName";

test("keeps a name of 36 characters", () => {
  expect(truncateName("a".repeat(36))).toBe("a".repeat(36));
});

test("truncates a longer name at a word boundary", () => {
  expect(truncateName("Practise the difficult second movement")).toBe(
    "Practise the difficult second…",
  );
});

test("does not split a surrogate pair", () => {
  expect(truncateName("🌱".repeat(37))).toBe(`${"🌱".repeat(36)}…`);
});
