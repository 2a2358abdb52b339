import { renderHook } from "@testing-library/react-native";
import { useDeferredSlice } from "./useDeferredSlice";

test("renders the initial elements first, and then all of them", () => {
  const slices: string[][] = [];

  renderHook(() => slices.push(useDeferredSlice(["a", "b", "c"], 1)));

  expect(slices).toEqual([["a"], ["a", "b", "c"]]);
});
