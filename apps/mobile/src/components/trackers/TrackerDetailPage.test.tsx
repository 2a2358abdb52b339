import type { Tracker } from "@ringlet/domain/trackers/trackerSchema";
import {
  enterText,
  getButton,
  openSection,
  pickDateTime,
  pressButton,
  pressButtonTwice,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { buildTrackerData } from "@ringlet/test/trackerBuilders";
import { screen } from "@testing-library/react-native";

const NEGATIVE_TOTAL_MESSAGE = "That would take the total below 0.";

async function openDetail(deltas: Record<string, number>, overrides: Partial<Tracker> = {}) {
  const app = await renderApp({ data: buildTrackerData(deltas, overrides) });
  await openSection("Working toward");
  await pressButton(/^Emma, /);
  return app;
}

describe("the step buttons", () => {
  test.each([
    ["+1", "41"],
    ["−1", "39"],
  ])("%s changes the total to %s", async (label, expectedTotal) => {
    await openDetail({ "2027-10-01": 40 });

    await pressButton(label);

    expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
  });

  test("−1 at a total of 0 is rejected with a message", async () => {
    await openDetail({});

    await pressButton("−1");

    expect(screen.getByText(NEGATIVE_TOTAL_MESSAGE)).toBeOnTheScreen();
  });

  test("Undo leaves no step", async () => {
    const app = await openDetail({});
    await pressButton("+1");

    await pressButton("Undo");

    expect((await app.readStoredData()).trackerSteps).toEqual({});
  });

  test("reaching the target is celebrated", async () => {
    const { services } = await openDetail({ "2027-10-01": 299 });

    await pressButton("+1");

    expect(screen.getByText("Finished")).toBeOnTheScreen();
    expect(services.haptics.playedEffects).toContain("success");
  });

  test("a binary tracker is reached with one press", async () => {
    await openDetail({}, { type: "bucket", target: 1 });

    await pressButton("I did it");

    expect(screen.getByText("One to remember.")).toBeOnTheScreen();
  });
});

describe("the step editor", () => {
  async function openNewStep() {
    await openDetail({ "2027-10-01": 40 });
    await pressButton("Log reading");
  }

  test("saves an amount with a decimal comma", async () => {
    await openNewStep();
    await enterText("Amount (pages)", "12,5");

    await pressButton("Save");

    expect(getButton(/^\+12\.5 pages/)).toBeOnTheScreen();
  });

  test("saves one step on a double press", async () => {
    await openNewStep();
    await enterText("Amount (pages)", "12");

    await pressButtonTwice("Save");

    expect(screen.getAllByRole("button", { name: /^\+12 pages/ })).toHaveLength(1);
  });

  test("saves the step on the chosen date", async () => {
    await openNewStep();
    await enterText("Amount (pages)", "12");
    await pickDateTime("Date", "2027-10-13T12:00");

    await pressButton("Save");

    expect(getButton(/^\+12 pages, .*13 October/)).toBeOnTheScreen();
  });

  test("records the difference when the total is set", async () => {
    await openNewStep();
    await pressControl("radio", "Set total");
    await enterText("New total (pages)", "142");

    await pressButton("Save");

    expect(screen.getByRole("button", { name: /^\+102 pages/ })).toBeOnTheScreen();
  });

  test("previews the total after an Undo while it is open", async () => {
    await openDetail({ "2027-10-01": 40 });
    await pressButton("+1");
    await pressButton("Log reading");
    await enterText("Amount (pages)", "10");

    await pressButton("Undo");

    expect(screen.getByText("That makes 50 of 300 pages read")).toBeOnTheScreen();
  });

  test.each([
    ["Add", "1.250", /up to 2 decimal places/],
    ["Add", "0", /more than 0/],
    ["Subtract", "41", NEGATIVE_TOTAL_MESSAGE],
  ])("rejects %s %s with a message and keeps the text", async (operation, text, message) => {
    await openNewStep();
    await pressControl("radio", operation);
    await enterText("Amount (pages)", text);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(screen.getByLabelText("Amount (pages)")).toHaveDisplayValue(text);
  });

  test("edits a negative step as a subtraction", async () => {
    await openDetail({ "2027-10-01": 40, "2027-10-02": -5 });
    await pressButton(/^−5 pages/);
    await enterText("Amount (pages)", "8");

    await pressButton("Save");

    expect(screen.getByText("32")).toBeOnTheScreen();
  });

  test("restores a deleted step on Undo", async () => {
    await openDetail({ "2027-10-01": 40 });
    await pressButton(/^\+40 pages/);
    await pressButton("Delete entry");

    await pressButton("Undo");

    expect(screen.getByText("40")).toBeOnTheScreen();
  });

  test("rejects a deletion that would take the total below 0", async () => {
    await openDetail({ "2027-10-01": 40, "2027-10-02": -5 });
    await pressButton(/^\+40 pages/);

    await pressButton("Delete entry");

    expect(screen.getByText(NEGATIVE_TOTAL_MESSAGE)).toBeOnTheScreen();
  });
});

test("earlier months are listed on request", async () => {
  await openDetail({ "2026-01-01": 7, "2027-09-01": 1, "2027-10-01": 1 });

  await pressButton("Show earlier entries");

  expect(screen.getByRole("heading", { name: "January 2026" })).toBeOnTheScreen();
});

test("a pay-off tracker shows what is left", async () => {
  await openDetail({ "2027-10-01": 40.5 }, { type: "payoff", unit: "£" });

  expect(screen.getByText("£259.50 left")).toBeOnTheScreen();
});

test.each(["saving", "payoff"] as const)("a %s tracker is labelled as manual", async (type) => {
  await openDetail({}, { type });

  expect(screen.getByText(/Manual record only/)).toBeOnTheScreen();
});

test("the deletion question names the tracker's entries", async () => {
  await openDetail({ "2027-09-01": 5, "2027-10-01": 40 });

  await pressButton("Delete tracker");

  expect(screen.getByText(/Its 2 entries go with it/)).toBeOnTheScreen();
});

test("deleting a tracker deletes its steps", async () => {
  const app = await openDetail({ "2027-09-01": 5, "2027-10-01": 40 });
  await pressButton("Delete tracker");

  await pressButton("Delete for good");

  const { trackers, trackerSteps } = await app.readStoredData();
  expect([trackers, trackerSteps]).toEqual([{}, {}]);
});
