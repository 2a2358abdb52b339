import { describe, expect, test } from "vitest";
import { PLATFORMS, readBundle } from "./readBundle";

const MAX_BUNDLE_BYTES = 8_000_000;
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const isLinuxArm = process.platform === "linux" && process.arch === "arm64";

describe.each(PLATFORMS)("the %s bundle", (platform) => {
  const { bytes, modules } = readBundle(platform);
  const filePaths = modules.map(({ filePath }) => filePath);

  // hermesc has no Linux Arm binary, so `build:native` emits JavaScript there.
  test.skipIf(isLinuxArm)("is Hermes bytecode", () => {
    expect(bytes.toString("hex", 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test("is smaller than 8 MB", () => {
    expect(bytes.length).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  test("contains the production entry point", () => {
    expect(filePaths).toContain("/apps/mobile/index.ts");
  });

  test("contains no module from dev/ or test/", () => {
    expect(filePaths.filter((filePath) => /^\/(dev|test)\//.test(filePath))).toEqual([]);
  });
});
