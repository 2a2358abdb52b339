import { expect, test } from "vitest";
import { describeBackupSize } from "./describeBackup";
import { getFormatters } from "./formatters";

const formatters = getFormatters({ languageTag: "en-GB", uses24HourClock: true });

test.each([
  [1, "1 KB"],
  [999 * 1024, "999 KB"],
  [1000 * 1024, "1 MB"],
  [7_654_321, "7.3 MB"],
])("a backup of %i bytes is %s", (sizeBytes, expected) => {
  expect(describeBackupSize(sizeBytes, formatters)).toBe(expected);
});
