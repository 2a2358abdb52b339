import { buildFast } from "@ringlet/test/fastBuilders";
import { expect, test } from "vitest";
import { createMonthlyLog } from "../records/monthlyLog";
import { findOpenFast } from "./fastLog";

test("findOpenFast finds a fast that is dated before an earlier one after westward travel", () => {
  const endedFast = buildFast("2027-08-01T01:00", "2027-08-01T05:00");
  const openFast = { ...buildFast("2027-08-01T12:00", null), date: "2027-07-31" };

  expect(findOpenFast(createMonthlyLog([endedFast, openFast]))).toBe(openFast);
});
