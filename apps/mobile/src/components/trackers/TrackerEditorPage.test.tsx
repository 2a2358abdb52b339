import type { Tracker } from "@ringlet/domain/trackers/trackerSchema";
import { enterText, openSection, pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { buildTrackerData } from "@ringlet/test/trackerBuilders";
import { screen } from "@testing-library/react-native";

async function openNewTracker(typeName: string) {
  const app = await renderApp();
  await openSection("Working toward");
  await pressButton(typeName);
  await enterText("Name", "Rome");
  return { readStoredTrackers: async () => Object.values((await app.readStoredData()).trackers) };
}

test("a savings tracker is saved in the device's currency", async () => {
  const app = await openNewTracker("Savings");
  await enterText("Amount to save", "£1,250");

  await pressButton("Save");

  expect(await app.readStoredTrackers()).toMatchObject([
    { type: "saving", name: "Rome", unit: "£", target: 1250 },
  ]);
});

test("an empty target is saved as no target", async () => {
  const app = await openNewTracker("Skill");

  await pressButton("Save");

  expect(await app.readStoredTrackers()).toMatchObject([{ unit: "hours", target: null }]);
});

test("a bucket-list tracker has target 1, whatever its hidden fields hold", async () => {
  const app = await openNewTracker("Book");
  await enterText("Length", "1.2.3");
  await pressControl("radio", "Wish");

  await pressButton("Save");

  expect(await app.readStoredTrackers()).toMatchObject([{ type: "bucket", target: 1 }]);
});

test.each([
  ["chapters", "lessons"],
  ["poems", "poems"],
])("changing the type changes the unit %s to %s", async (unit, expectedUnit) => {
  await openNewTracker("Book");
  await enterText("Unit", unit);

  await pressControl("radio", "Course");

  expect(screen.getByLabelText("Unit")).toHaveDisplayValue(expectedUnit);
});

test.each([
  ["Name", "x".repeat(81), "Name can be up to 80 characters."],
  ["Length", "-5", "The number must be more than 0."],
  ["Length", "300 pages", "Type just the number, without letters."],
])("an invalid %s is rejected with a message and kept", async (label, text, message) => {
  await openNewTracker("Book");
  await enterText(label, text);

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test("raising the target reopens a reached tracker", async () => {
  await renderApp({ data: buildTrackerData({ "2027-10-01": 300 }) });
  await openSection("Working toward");
  await pressButton("Emma, Finished · 300 pages");
  await pressButton("Edit");
  await enterText("Length", "320");

  await pressButton("Save");

  expect(screen.getByText("20 pages to go")).toBeOnTheScreen();
});

describe("a saved tracker", () => {
  async function openEditor(overrides: Partial<Tracker>) {
    const app = await renderApp({ data: buildTrackerData({ "2027-10-01": 1 }, overrides) });
    await openSection("Working toward");
    await pressButton(/^Emma, /);
    await pressButton("Edit");
    return app;
  }

  test("with amounts offers other types, but not Wish", async () => {
    await openEditor({ type: "saving" });

    expect(screen.getByRole("radio", { name: "Paying off" })).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "Wish" })).toBeNull();
  });

  test("that is a wish offers no other type", async () => {
    await openEditor({ type: "bucket", target: 1 });

    expect(screen.queryAllByRole("radio")).toHaveLength(0);
  });

  test("that is an imported wish keeps its target and unit", async () => {
    const fields = { type: "bucket", target: 7, unit: "seas" } as const;
    const app = await openEditor(fields);

    await pressButton("Save");

    expect(Object.values((await app.readStoredData()).trackers)).toMatchObject([fields]);
  });
});
