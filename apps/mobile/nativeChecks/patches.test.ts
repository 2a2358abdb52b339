import { readdirSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { ROOT_DIRECTORY } from "./directories";
import { runAutolinking } from "./runAutolinking";

/** Gradle links a project that has a `publication` as a prebuilt artifact, which ignores patches. */
type ExpoModule = { packageName: string; projects?: { publication?: object }[] };

/** A patch's file name is the package name, with `+` for `/`, then `+` and the version. */
function listPatchedPackages(): string[] {
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, "patches"));
  return fileNames.map((fileName) => fileName.split("+").slice(0, -1).join("/"));
}

test("Android builds every patched package from source", () => {
  const expoModules: ExpoModule[] = runAutolinking("resolve", "android").modules;
  const prebuiltPackages = expoModules
    .filter(({ projects }) => projects?.some(({ publication }) => publication))
    .map(({ packageName }) => packageName);

  expect(prebuiltPackages).toContain("expo-haptics");
  expect(listPatchedPackages().filter((name) => prebuiltPackages.includes(name))).toEqual([]);
}, 60_000);
