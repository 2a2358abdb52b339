import { buildIdeaHabit } from "@ringlet/test/ideaBuilders";
import {
  enterText,
  getButton,
  getHeading,
  openRootTab,
  openSection,
  pressButton,
  pressControl,
  pressTab,
} from "@ringlet/test/interactions";
import type { LaunchOptions } from "@ringlet/test/launchOptions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const RESULT_TEST_ID = "idea-search-result-name";

async function openIdeas(options?: LaunchOptions) {
  const app = await renderApp(options);
  await openRootTab("Ideas");
  return app;
}

async function openSearch(query: string, options?: LaunchOptions) {
  const app = await openIdeas(options);
  await enterText("Search ideas", query);
  return {
    readStoredData: app.readStoredData,
    readItems: async () => Object.values((await app.readStoredData()).items),
  };
}

describe("browsing", () => {
  test.each([
    ["Habits", "Read a few pages"],
    ["Goals", "Read six books"],
  ])("a category opened under %s starts with %s", async (filterName, expectedTitle) => {
    await openIdeas();

    await pressTab(filterName);
    await pressButton(/^Learning, /);

    const [firstAddButton] = screen.getAllByRole("button", { name: /^Add / });
    expect(firstAddButton).toHaveAccessibleName(`Add ${expectedTitle}`);
  });

  test("a collection lists its ideas", async () => {
    await openIdeas();

    await pressTab("Collections");
    await pressButton(/^Exam season, /);

    expect(getButton(/^Be ready for my exams, /)).toBeOnTheScreen();
  });

  test("Ideas in the habit editor replaces the editor", async () => {
    await renderApp();
    await openSection("Habits");
    await pressButton("Add habit");

    await pressButton("Ideas");
    await pressButton("Back");

    expect(getButton("Add habit")).toBeOnTheScreen();
  });
});

describe("search", () => {
  test("results include habits while the Goals chip is selected", async () => {
    await openIdeas();
    await pressTab("Goals");

    await enterText("Search ideas", "hydrate");

    expect(screen.getAllByTestId(RESULT_TEST_ID)[0]).toHaveTextContent("Drink water");
  });

  test("the picker of the goal list ranks goals first", async () => {
    await renderApp();
    await openSection("Goals");
    await pressButton("Ideas");

    await enterText("Search ideas", "read");

    expect(screen.getAllByTestId(RESULT_TEST_ID)[0]).toHaveTextContent("Read six books");
  });

  test.each([
    ["a query with results", "sleep"],
    ["an emoji-only query", "🎉🎉"],
    ["a punctuation-only query", "?!*("],
    ["a very long query", "zq".repeat(5000)],
  ])("%s offers Create", async (_description, query) => {
    await openSearch(query);

    expect(screen.getAllByRole("button", { name: /^Create “/ })).toHaveLength(2);
  });

  test.each([
    ["habit", "Name"],
    ["goal", "Title"],
  ])("Create opens the %s editor with the query in %s", async (kind, fieldLabel) => {
    await openSearch("i want to feed the axolotl");

    await pressButton(new RegExp(`^Create “Feed the axolotl”, As a ${kind}`));

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue("Feed the axolotl");
  });

  test("a blank query shows the categories", async () => {
    await openSearch("   ");

    expect(getHeading("Browse")).toBeOnTheScreen();
  });

  test.each(["i want to kill myself", "make myself throw up", "my dad hits me"])(
    "%j shows support instead of results and Create",
    async (query) => {
      await openSearch(query);

      expect(getButton("More support")).toBeOnTheScreen();
      expect(screen.queryByTestId(RESULT_TEST_ID)).toBeNull();
      expect(screen.queryByText(/^Create/)).toBeNull();
    },
  );

  test("ordinary results link to Support", async () => {
    await openSearch("sleep");

    await pressButton("Need someone to talk to?");

    expect(getHeading("Support")).toBeOnTheScreen();
  });
});

describe("adding", () => {
  test("the plus saves the Easy level with the first cue", async () => {
    const { readItems } = await openSearch("read a few pages");

    await pressButton("Add Read a few pages");
    await pressButton("Save");

    expect(await readItems()).toMatchObject([
      { name: "Read two pages", cue: "In bed", sourceIdeaId: "h-read", ideaLevel: "easy" },
    ]);
  });

  test("the editor says which level of the idea its name is", async () => {
    await openSearch("read a few pages");

    await pressButton("Add Read a few pages");

    expect(screen.getByText("The Easy level of “Read a few pages”")).toBeOnTheScreen();
  });

  test("an added idea shows the name of its habit", async () => {
    await openSearch("read a few pages", { data: { items: [buildIdeaHabit("h-read", "easy")] } });

    expect(screen.getByText("As “Read two pages”")).toBeOnTheScreen();
  });

  test("a goal idea shows the name that a supporting habit will have", async () => {
    await openSearch("six books");

    await pressButton(/^Read six books, /);

    expect(screen.getByRole("checkbox", { name: /Starts as “Read two pages”/ })).toBeOnTheScreen();
  });

  test("Added opens the existing habit", async () => {
    const habit = buildIdeaHabit("h-read", "easy", { name: "Read Dune" });
    await openSearch("read a few pages", { data: { items: [habit] } });

    await pressButton("Added, open Read a few pages");

    expect(getHeading("Read Dune")).toBeOnTheScreen();
  });

  test("the selected level and cue of a habit idea appear on Today", async () => {
    await openSearch("read a few pages");
    await pressButton(/^Read a few pages, /);

    await pressControl("radio", /^Regular/);
    await pressControl("radio", "On the bus");
    await pressButton("Use this idea");
    await pressButton("Save");
    await pressButton("Go to Today");

    expect(getButton(/^Read ten pages, .*On the bus/)).toBeOnTheScreen();
  });

  test("a goal idea saves only the selected milestones", async () => {
    const { readStoredData } = await openSearch("five dinners");
    await pressButton(/^Cook five dinners by heart, /);

    await pressControl("checkbox", "Cook one for someone else");
    await pressButton("Use this idea");
    await pressButton("Save");

    const titles = Object.values((await readStoredData()).milestones).map(({ title }) => title);
    expect(titles).toContain("Choose five meals you like eating");
    expect(titles).not.toContain("Cook one for someone else");
  });

  test("a goal idea creates a selected supporting habit in the same save", async () => {
    const { readItems } = await openSearch("five dinners");
    await pressButton(/^Cook five dinners by heart, /);

    await pressControl("checkbox", /^Plan the week’s meals/);
    await pressButton("Use this idea");
    await pressButton("Save");

    const ideaIds = (await readItems()).map(({ sourceIdeaId }) => sourceIdeaId);
    expect(ideaIds.sort()).toEqual(["g-five-dinners", "h-meal-plan"]);
  });

  test("the plus of a goal idea sets a due date and links an existing habit", async () => {
    const habit = buildIdeaHabit("h-meal-plan");
    const { readItems } = await openSearch("five dinners", { data: { items: [habit] } });

    await pressButton("Add Cook five dinners by heart");
    await pressButton("Save");

    expect(await readItems()).toMatchObject([
      habit,
      { dueDate: "2027-12-09", supportingHabitIds: [habit.id] },
    ]);
  });
});
