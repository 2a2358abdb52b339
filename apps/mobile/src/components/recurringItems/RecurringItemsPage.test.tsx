import { buildChore, buildCompletions, buildPerson } from "@ringlet/test/builders";
import {
  enterText,
  getButton,
  openRootTab,
  openSection,
  pickDateTime,
  pressButton,
  pressButtonTwice,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const chore = buildChore();

async function openList(data = {}) {
  const app = await renderApp({ data });
  await openSection("Keeping up");
  return app;
}

test.each([
  ["Nothing yet", []],
  ["2 due today", [chore, buildPerson()]],
  [
    "Next on 17 Oct",
    [buildChore({ initialDoneDate: "2027-10-12" }), buildPerson({ initialDoneDate: "2027-10-10" })],
  ],
])("the Home card shows %s", async (expectedSummary, items) => {
  await renderApp({ data: { items } });

  await openRootTab("Home");

  expect(getButton(`Keeping up, ${expectedSummary}`)).toBeOnTheScreen();
});

describe("the list", () => {
  test("shows the next due date after a completion", async () => {
    await openList({ items: [chore] });

    await pressControl("checkbox", "Water the plants");

    expect(getButton("Water the plants, Every week · Due 21 Oct")).toBeOnTheScreen();
  });

  test("keeps the row order after a completion", async () => {
    await openList({ items: [chore, buildChore({ id: "chore-2", title: "Bins" })] });

    await pressControl("checkbox", "Water the plants");

    expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Water the plants");
  });

  test("moves an archived person to the Archived section", async () => {
    await openList({ items: [buildPerson()] });
    await pressButton(/^Gran, /);

    await pressButton("Archive");
    await pressButton("Back");

    expect(screen.queryByRole("checkbox")).toBeNull();
    expect(getButton("Archived (1)")).toBeOnTheScreen();
  });
});

describe("the chore editor", () => {
  test("creates a chore with an interval in months", async () => {
    await openList();
    await pressButton("Add chore");
    await enterText("Name", "Descale");
    await pressControl("radio", "Months");
    await enterText("Number of months", "3");
    await pickDateTime("When did you last do this?", "2027-08-31T12:00");

    await pressButton("Save");

    expect(getButton("Descale, Every 3 months · Due 30 Nov")).toBeOnTheScreen();
  });

  test("previews the due date from the latest Completion", async () => {
    const completions = buildCompletions({ [chore.id]: { "2027-10-12": 1 } });
    await openList({ items: [chore], completions });
    await pressButton(/^Water the plants, /);
    await pressButton("Edit");

    await enterText("Number of days", "10");

    expect(screen.getByText("Every 10 days · Due 22 Oct")).toBeOnTheScreen();
  });

  test("keeps the fields that it does not show", async () => {
    const ideaChore = buildChore({ sourceIdeaId: "chore-water-plants" });
    const app = await openList({ items: [ideaChore] });
    await pressButton(/^Water the plants, /);
    await pressButton("Edit");
    await enterText("Name", "Water the fern");

    await pressButton("Save");

    const { items } = await app.readStoredData();
    expect(Object.values(items)).toEqual([{ ...ideaChore, title: "Water the fern" }]);
  });

  test("keeps the chore's reminder while the Keeping up reminder is off", async () => {
    const remindedChore = buildChore({ reminder: true });
    const app = await openList({ items: [remindedChore] });
    await pressButton(/^Water the plants, /);
    await pressButton("Edit");
    await enterText("Name", "Water the fern");

    await pressButton("Save");

    const { items } = await app.readStoredData();
    expect(Object.values(items)).toEqual([{ ...remindedChore, title: "Water the fern" }]);
  });

  test.each([
    ["Name", "  ", "Name can’t be empty."],
    ["Number of weeks", "99999999999", "The number can be at most 365."],
    ["Number of weeks", "", "The number must be a whole number."],
  ])("rejects %s with the text '%s'", async (label, text, expectedMessage) => {
    const app = await openList();
    await pressButton("Add chore");
    await enterText("Name", "Descale");
    await enterText(label, text);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect((await app.readStoredData()).items).toEqual({});
  });

  test("creates one chore when Save is pressed twice", async () => {
    const app = await openList();
    await pressButton("Add chore");
    await enterText("Name", "Descale");

    await pressButtonTwice("Save");

    expect(Object.values((await app.readStoredData()).items)).toHaveLength(1);
  });

  test("asks before it discards typed text to open the ideas", async () => {
    await openList();
    await pressButton("Add chore");
    await enterText("Name", "Descale");

    await pressButton("Ideas");
    await pressButton("Discard");

    expect(screen.getByRole("heading", { name: "Chore ideas" })).toBeOnTheScreen();
  });
});

describe("the person editor", () => {
  test("creates a person who is due one interval after the last contact", async () => {
    await openList();
    await pressButton("Add person");
    await enterText("Nickname", "Jo");
    await pickDateTime("When were you last in touch?", "2027-10-04T12:00");

    await pressButton("Save");

    expect(getButton("Jo, Every 2 weeks · Due 18 Oct")).toBeOnTheScreen();
  });

  test("rejects a nickname of 31 characters and keeps the text", async () => {
    await openList();
    await pressButton("Add person");
    await enterText("Nickname", "a".repeat(31));

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Nickname can be up to 30 characters.");
    expect(screen.getByLabelText("Nickname")).toHaveDisplayValue("a".repeat(31));
  });
});

describe("a chore idea", () => {
  test("fills in the editor", async () => {
    await openList();
    await pressButton("Browse chore ideas");

    await pressButton("Add Put the recycling out");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Put the recycling out");
    expect(screen.getByLabelText("Number of weeks")).toHaveDisplayValue("2");
  });

  test("shows Added once it is saved", async () => {
    await openList();
    await pressButton("Ideas");
    await pressButton("Add Put the bins out");

    await pressButton("Save");

    expect(getButton("Added, open Put the bins out")).toBeOnTheScreen();
  });

  test("opens the chore that was created from it", async () => {
    await openList({ items: [buildChore({ title: "Bin night", sourceIdeaId: "chore-bins" })] });
    await pressButton("Ideas");

    await pressButton("Added, open Put the bins out");

    expect(screen.getByRole("heading", { name: "Bin night" })).toBeOnTheScreen();
  });
});
