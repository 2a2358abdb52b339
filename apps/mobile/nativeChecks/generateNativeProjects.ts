/// <reference types="vitest" />
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { TestProject } from "vitest/node";
import { APP_DIRECTORY, ROOT_DIRECTORY } from "./directories";

declare module "vitest" {
  interface ProvidedContext {
    projectDirectory: string;
  }
}

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "plugins", "src"];

/** Runs `expo prebuild` on a temporary copy of the app. Returns the teardown function. */
export default function generateNativeProjects(testProject: TestProject) {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "ringlet-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );

  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });

  testProject.provide("projectDirectory", projectDirectory);
  return () => rmSync(projectDirectory, { recursive: true });
}
