import { expect, test } from "vitest";
import { getStepDelta } from "./stepOperation";

test.each([
  ["add", 5, 5],
  ["add", -5, -5],
  ["subtract", 5, -5],
  ["subtract", -5, -5],
  ["setTotal", 10.3, 0.2],
  ["setTotal", 0, -10.1],
] as const)("%s of %d at a total of 10.1 has the delta %d", (operation, amount, expectedDelta) => {
  expect(getStepDelta(operation, amount, 10.1)).toBe(expectedDelta);
});
