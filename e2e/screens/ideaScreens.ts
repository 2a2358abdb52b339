import type { PreviewApp } from "../support/PreviewApp";
import type { ScreenDefinition } from "../support/screenDefinition";

const THREE_WEEKS_MS = 21 * 24 * 60 * 60 * 1000;

async function openSearch(app: PreviewApp, query: string) {
  await app.openRootTab("Ideas");
  await app.enterText("Search ideas", query);
}

async function openFilter(app: PreviewApp, name: string) {
  await app.openRootTab("Ideas");
  await app.getControl("tablist", "Kind of idea").getByRole("tab", { name }).click();
}

async function openSearchResult(app: PreviewApp, title: string) {
  await openSearch(app, title);
  await app.pressButton(new RegExp(`^${title}, `));
}

export const IDEA_SCREENS: ScreenDefinition[] = [
  { name: "ideas", open: (app) => app.openRootTab("Ideas") },
  { name: "ideas-collections", open: (app) => openFilter(app, "Collections") },
  { name: "ideas-search", open: (app) => openSearch(app, "read") },
  { name: "ideas-search-empty", open: (app) => openSearch(app, "Xylography") },
  { name: "ideas-search-crisis", open: (app) => openSearch(app, "self harm") },
  {
    name: "idea-picker",
    async open(app) {
      await app.openSection("Goals");
      await app.pressButton("Ideas");
    },
  },
  {
    name: "idea-category",
    async open(app) {
      await app.openRootTab("Ideas");
      await app.pressButton(/^Learning, /);
    },
  },
  { name: "idea-collection", open: (app) => openSearchResult(app, "Exam season") },
  {
    name: "idea-habit",
    parameters: { scenario: "empty" },
    open: (app) => openSearchResult(app, "Read a few pages"),
  },
  {
    name: "idea-habit-added",
    parameters: { scenario: "empty" },
    async open(app) {
      await openSearchResult(app, "Read a few pages");
      await app.pressButton("Use this idea");
      await app.pressButton("Save");
    },
  },
  {
    name: "idea-goal",
    parameters: { scenario: "empty" },
    open: (app) => openSearchResult(app, "Cook five dinners by heart"),
  },
  {
    name: "idea-level-offer",
    async open(app) {
      await app.pressButton(/^Drink water/);
      await app.page.clock.fastForward(THREE_WEEKS_MS);
      await app.getControl("button", "Switch to Easy").waitFor();
    },
  },
];
