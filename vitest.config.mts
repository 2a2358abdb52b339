import { defineConfig } from "vitest/config";

// Havana changes its clocks at midnight, Lord Howe by 30 minutes, and Kathmandu is at UTC+5:45.
const TIME_ZONES = [
  "UTC",
  "America/Los_Angeles",
  "America/Havana",
  "Pacific/Auckland",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
];

const setupFiles = ["test/vitestSetup.ts"];
const testTimeout = 60_000;

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "unit",
          include: ["{packages,dev,test,bench,apps/mobile/src}/**/*.test.ts"],
          exclude: ["**/node_modules/**", "**/*.tz.test.ts"],
          setupFiles,
          testTimeout,
        },
      },
      ...TIME_ZONES.map((timeZone) => ({
        test: {
          name: timeZone,
          include: ["packages/**/*.tz.test.ts"],
          env: { TZ: timeZone },
          setupFiles,
          testTimeout,
        },
      })),
    ],
  },
});
