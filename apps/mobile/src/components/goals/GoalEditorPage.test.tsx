import { sortByOrder } from "@ringlet/domain/records/ordering";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { buildHabit } from "@ringlet/test/builders";
import { buildGoal, buildMilestones } from "@ringlet/test/goalBuilders";
import {
  enterText,
  openSection,
  pickDateTime,
  pressButton,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

describe("a new goal", () => {
  beforeEach(async () => {
    await renderApp({ data: { items: [buildHabit()] } });
    await openSection("Goals");
    await pressButton("Add goal");
  });

  test("opens in its detail with the saved fields", async () => {
    await enterText("Title", "Swim a length");
    await enterText("Note", "For the holiday");
    await pickDateTime("Due date", "2027-12-09T12:00");

    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Swim a length" })).toBeOnTheScreen();
    expect(screen.getByText("For the holiday")).toBeOnTheScreen();
    expect(screen.getByText("Due 9 Dec")).toBeOnTheScreen();
  });

  test("is in the list after one Back from its detail", async () => {
    await enterText("Title", "Swim a length");
    await pressButton("Save");

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Swim a length" })).toBeOnTheScreen();
  });

  test("needs a title", async () => {
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Title can’t be empty.");
  });

  test("saves a milestone that was typed but not added", async () => {
    await enterText("Title", "Swim a length");
    await enterText("New milestone", "Float");

    await pressButton("Save");

    expect(screen.getByRole("checkbox", { name: "Float" })).toBeOnTheScreen();
  });

  test("asks before a typed milestone is discarded", async () => {
    await enterText("New milestone", "Float");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("keeps an over-long milestone in its field, with the limit", async () => {
    await enterText("New milestone", "a".repeat(121));

    await pressButton("Add milestone");

    expect(screen.getByRole("alert")).toHaveTextContent("Milestone can be up to 120 characters.");
    expect(screen.getByLabelText("New milestone")).toHaveDisplayValue("a".repeat(121));
  });

  test("clears the error of a typed milestone once it is shortened", async () => {
    await enterText("New milestone", "a".repeat(121));
    await pressButton("Add milestone");

    await enterText("New milestone", "Float");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("lists a selected supporting habit", async () => {
    await enterText("Title", "Read six books");
    await pressControl("checkbox", "Read, Every day");

    await pressButton("Save");

    expect(screen.getByRole("button", { name: /^Read, Every day/ })).toBeOnTheScreen();
  });
});

describe("editing milestones", () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  async function saveAndReadTitles() {
    await pressButton("Save");
    const { milestones } = await app.readStoredData();
    return sortByOrder(Object.values(milestones)).map(({ title }) => title);
  }

  beforeEach(async () => {
    const milestones = createRecordMap(buildMilestones([null, null]));
    app = await renderApp({ data: { items: [buildGoal({ dueDate: "2027-10-14" })], milestones } });
    await pressButton(/^Run a 5K/);
    await pressButton("Edit");
  });

  test("appends an added milestone once", async () => {
    await enterText("New milestone", " Run 3 km ");
    await pressButton("Add milestone");

    expect(await saveAndReadTitles()).toEqual(["Run 1 km", "Run 2 km", "Run 3 km"]);
  });

  test("renames the milestone that was moved", async () => {
    await pressButton("Move Run 2 km up");
    await enterText("Milestone 1", "Walk 2 km");

    expect(await saveAndReadTitles()).toEqual(["Walk 2 km", "Run 1 km"]);
  });

  test("deletes a milestone", async () => {
    await pressButton("Delete Run 1 km");

    expect(await saveAndReadTitles()).toEqual(["Run 2 km"]);
  });

  test("restores a deleted milestone at its index on Undo", async () => {
    await pressButton("Delete Run 1 km");
    await pressButton("Undo");

    expect(await saveAndReadTitles()).toEqual(["Run 1 km", "Run 2 km"]);
  });

  test("stops offering Undo when the editor closes", async () => {
    await pressButton("Delete Run 1 km");

    await pressButton("Save");

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  test("shows an error for a blank milestone until it is corrected", async () => {
    await enterText("Milestone 2", " ");
    await pressButton("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Title can’t be empty.");

    await enterText("Milestone 2", "Run 3 km");

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

test("Ideas replaces the editor, so Back from the picker returns to the list", async () => {
  await renderApp();
  await openSection("Goals");
  await pressButton("Add goal");

  await pressButton("Ideas");
  await pressButton("Back");

  expect(screen.getByText("No goals yet")).toBeOnTheScreen();
});

describe("a goal from an idea", () => {
  beforeEach(async () => {
    await renderApp();
    await openSection("Goals");
    await pressButton("Ideas");
    await enterText("Search ideas", "five dinners");
    await pressButton(/^Cook five dinners by heart, /);
    await pressControl("checkbox", /^Plan the week’s meals/);
    await pressButton("Use this idea");
  });

  test("shows the idea's habit as selected", () => {
    expect(screen.getByRole("checkbox", { name: /New habit/ })).toBeChecked();
  });

  test("is saved without a deselected habit", async () => {
    await pressControl("checkbox", /New habit/);

    await pressButton("Save");

    expect(screen.getByText("0% complete")).toBeOnTheScreen();
    expect(screen.queryByText("Habits that help")).toBeNull();
  });

  test("leaves no idea screen under its detail", async () => {
    await pressButton("Save");

    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "In progress" })).toBeOnTheScreen();
  });
});
