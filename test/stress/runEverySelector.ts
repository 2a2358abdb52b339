import { readdirSync } from "node:fs";
import path from "node:path";
import type { RootState } from "@ringlet/store/storeTypes";
import { listSelectorArguments } from "./listSelectorArguments";

type Selector = (state: RootState, ...selectorArguments: unknown[]) => unknown;

const STORE_DIRECTORY = path.join(__dirname, "../../packages/store");

const storeModules: Record<string, Selector>[] = await Promise.all(
  readdirSync(STORE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".ts") && !fileName.endsWith(".test.ts"))
    .map((fileName) => import(path.join(STORE_DIRECTORY, fileName))),
);

/** Every export of the store package whose name starts with `select`. */
export const SELECTORS = new Map(
  storeModules
    .flatMap((storeModule) => Object.entries(storeModule))
    .filter(([name]) => name.startsWith("select")),
);

export function runEverySelector(state: RootState): void {
  const argumentsByName = listSelectorArguments(state);
  for (const [name, selector] of SELECTORS) {
    for (const selectorArguments of argumentsByName[name] ?? [[]]) {
      selector(state, ...selectorArguments);
    }
  }
}
