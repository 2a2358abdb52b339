import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { buildCheckIn } from "@ringlet/test/checkInBuilders";
import { buildFinishedSession } from "@ringlet/test/focusBuilders";
import { pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const data = {
  focusSessions: createMonthlyLog([
    buildFinishedSession("2027-10-14T08:00", 25),
    buildFinishedSession("2027-10-14T09:00", 25),
  ]),
  wins: createMonthlyLog([{ id: "win-1", date: "2027-10-14", text: "Spoke up" }]),
  checkIns: createMonthlyLog([buildCheckIn({ date: "2027-10-14", mood: 4 })]),
};

test("Done today lists the focus time, the wins and the check-in", async () => {
  await renderApp({ data });

  await pressButton("Done today (3)");

  for (const name of ["50 min, Focus", "Spoke up, Win", "Good, Check-in"]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
});

test("Done today omits the entries of the previous day", async () => {
  await renderApp({ data, now: "2027-10-15T00:01" });

  expect(screen.queryByRole("button", { name: /^Done today/ })).toBeNull();
});

test("the summary card shows a check-in made in two taps", async () => {
  await renderApp();

  await pressButton("Check in");
  await pressControl("radio", "Good");
  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Checked in" })).toBeOnTheScreen();
});
