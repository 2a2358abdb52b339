import { spawnSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const BIOME_PATH = path.join(ROOT_DIRECTORY, "node_modules/@biomejs/biome/bin/biome");

const DOMAIN_FILE = "packages/domain/habits/example.ts";
const IDEAS_FILE = "packages/ideas/example.ts";
const STORE_FILE = "packages/store/habits/example.ts";
const ADAPTER_FILE = "apps/mobile/src/adapters/example.ts";
const HOOK_FILE = "apps/mobile/src/hooks/example.ts";
const COMMON_FILE = "apps/mobile/src/components/common/lists/Example.tsx";
const FEATURE_FILE = "apps/mobile/src/components/habits/Example.tsx";
const DEV_FILE = "dev/fakes/example.ts";

let projectDirectory: string;

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "ringlet-lint-"));
  for (const input of ["biome.json", "lint", ".gitignore"]) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

/** Returns the category of each error that Biome reports for `source` at `filePath`. */
function lintSource(filePath: string, source: string): string[] {
  const absolutePath = path.join(projectDirectory, filePath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, source);
  const { stdout } = spawnSync(
    process.execPath,
    [BIOME_PATH, "lint", "--reporter=json", "--diagnostic-level=error", filePath],
    { cwd: projectDirectory, encoding: "utf8" },
  );
  const report: { diagnostics: { category: string }[] } = JSON.parse(stdout);
  return report.diagnostics.map(({ category }) => category);
}

describe("import direction", () => {
  test.each([
    [DOMAIN_FILE, "react"],
    [DOMAIN_FILE, "react-native"],
    [DOMAIN_FILE, "expo/fetch"],
    [DOMAIN_FILE, "@ringlet/ideas/catalog"],
    [DOMAIN_FILE, "../../store/openStore"],
    [IDEAS_FILE, "@ringlet/store/items/itemSelectors"],
    [STORE_FILE, "expo-crypto"],
    [STORE_FILE, "react-redux"],
    [STORE_FILE, "@react-native-async-storage/async-storage"],
    [STORE_FILE, "@ringlet/mobile/src/App"],
    [STORE_FILE, "../../../apps/mobile/src/App"],
    [ADAPTER_FILE, "@ringlet/dev/fakes/createMemoryStorage"],
    [ADAPTER_FILE, "../../../../test/builders"],
    [HOOK_FILE, "expo-haptics"],
    [COMMON_FILE, "expo-haptics"],
    [COMMON_FILE, "../../habits/HabitsPage"],
    [FEATURE_FILE, "../today/TodayPage"],
    [FEATURE_FILE, "expo-haptics"],
    [FEATURE_FILE, "@react-native-community/datetimepicker"],
    [FEATURE_FILE, "@ringlet/test/builders"],
    [FEATURE_FILE, "../../../../../dev/fakes/createMemoryStorage"],
    [DEV_FILE, "@ringlet/test/builders"],
    [DEV_FILE, "../../test/builders"],
  ])("%s may not import %s", (filePath, specifier) => {
    expect(lintSource(filePath, `import { value } from "${specifier}";`)).toEqual([
      "lint/style/noRestrictedImports",
    ]);
  });

  test.each([
    [IDEAS_FILE, "@ringlet/domain/dates/localDate"],
    [STORE_FILE, "@ringlet/ideas/catalog"],
    [ADAPTER_FILE, "expo-haptics"],
    [COMMON_FILE, "../display/AppText"],
    [COMMON_FILE, "../../../theme/ThemeScope"],
    [FEATURE_FILE, "../common/lists/ListRow"],
    [FEATURE_FILE, "../../hooks/storeHooks"],
  ])("%s may import %s", (filePath, specifier) => {
    expect(lintSource(filePath, `import { value } from "${specifier}";`)).toEqual([]);
  });
});

describe("APIs that Hermes lacks", () => {
  test.each([
    "rows.toSorted(compareRows);",
    "rows?.toSorted();",
    "Object.groupBy(rows, getKey);",
    "Map.groupBy(rows, getKey);",
    "new Intl.PluralRules();",
    "new Intl.Segmenter();",
    "new Intl.RelativeTimeFormat();",
    "new Intl.ListFormat();",
    "Iterator.from(rows);",
    "rowsById.values().map(getKey);",
    "text.matchAll(pattern).toArray();",
    "ids.union(otherIds);",
    "ids.isSubsetOf(otherIds);",
  ])("rejects %s", (source) => {
    expect(lintSource(DOMAIN_FILE, source)).toEqual(["plugin"]);
  });

  test.each([
    "rows.toReversed();",
    "Object.values(rowsById).map(getKey);",
    "[...rowsById.values()].map(getKey);",
    "new Intl.NumberFormat();",
    "z.union([first, second]);",
  ])("accepts %s", (source) => {
    expect(lintSource(DOMAIN_FILE, source)).toEqual([]);
  });

  test("applies to the app", () => {
    expect(lintSource(FEATURE_FILE, "rows.toSorted();")).toEqual(["plugin"]);
  });

  test("does not apply to tests, which run in Node.js", () => {
    expect(lintSource("packages/domain/example.test.ts", "rows.toSorted();")).toEqual([]);
  });
});

describe("lucide-react-native", () => {
  test.each([
    'import { Check } from "lucide-react-native";',
    'import * as icons from "lucide-react-native/icons";',
    'export { Check } from "lucide-react-native";',
  ])("rejects %s", (source) => {
    expect(lintSource(FEATURE_FILE, source)).toEqual(["plugin"]);
  });

  test.each([
    'import type { LucideIcon } from "lucide-react-native";',
    'import Check from "lucide-react-native/icons/check";',
  ])("accepts %s", (source) => {
    expect(lintSource(FEATURE_FILE, source)).toEqual([]);
  });
});
