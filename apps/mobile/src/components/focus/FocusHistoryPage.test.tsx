import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { buildFinishedSession } from "@ringlet/test/focusBuilders";
import { enterText, openSection, pickDateTime, pressButton } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const focusSessions = createMonthlyLog([buildFinishedSession("2027-10-14T09:00", 25)]);

async function openSessionEditor() {
  const app = await renderApp({ data: { focusSessions }, now: "2027-10-14T10:00" });
  await openSection("Focus");
  await pressButton("Past sessions");
  await pressButton(/^25 min of focus/);
  return app;
}

test("an edited duration changes today's total", async () => {
  await openSessionEditor();

  await enterText("Minutes", "40");
  await pressButton("Save");
  await pressButton("Back");

  expect(screen.getByLabelText("40 min today")).toBeOnTheScreen();
});

test("an edited date moves the session to that month", async () => {
  await openSessionEditor();

  await pickDateTime("Date", "2027-09-30T12:00");
  await pressButton("Save");

  expect(screen.getByRole("heading", { name: /2027$/ })).toHaveTextContent("September 2027");
});

test.each([
  ["0", "Minutes must be at least 1."],
  ["99999999999999999999", "Minutes can be at most 90."],
  ["61", "This would end in the future. Choose an earlier start or fewer minutes."],
])("%s minutes is rejected and stays typed", async (text, expectedMessage) => {
  await openSessionEditor();

  await enterText("Minutes", text);
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText("Minutes")).toHaveDisplayValue(text);
});

test("Undo restores a deleted session", async () => {
  const app = await openSessionEditor();
  await pressButton("Delete");
  expect(screen.getByRole("heading", { name: "No sessions yet" })).toBeOnTheScreen();

  await pressButton("Undo");

  expect((await app.readStoredData()).focusSessions).toEqual(focusSessions);
});
