import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { buildCheckIn } from "@ringlet/test/checkInBuilders";
import { buildFinishedSession, buildRunningSession } from "@ringlet/test/focusBuilders";
import { advanceTime, openRootTab, pressButton, pressControl } from "@ringlet/test/interactions";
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

describe("the card of a session that ends while Today is open", () => {
  async function finishSessionOnToday(kind: "focus" | "break") {
    const focusSessions = createMonthlyLog([buildRunningSession("2027-10-14T09:36", { kind })]);
    const app = await renderApp({ data: { focusSessions }, now: "2027-10-14T10:00" });
    await advanceTime(MINUTE_MS);
    return app;
  }

  test("starts the offered break", async () => {
    await finishSessionOnToday("focus");

    await pressButton("Start break");

    expect(screen.getByRole("button", { name: "Break, 5:00 left" })).toBeOnTheScreen();
  });

  test("offers a focus session after a break", async () => {
    await finishSessionOnToday("break");

    expect(screen.getByRole("button", { name: "Focus again" })).toBeOnTheScreen();
  });

  test("stays after the break offer expires", async () => {
    await finishSessionOnToday("focus");

    await advanceTime(31 * MINUTE_MS);
    await pressButton("Done today (1)");

    expect(screen.getByText("Focus done")).toBeOnTheScreen();
  });

  test("is absent on a return to the foreground after the offer expires", async () => {
    const app = await finishSessionOnToday("focus");

    await app.suspendApp(31 * MINUTE_MS);

    expect(screen.queryByText("Focus done")).toBeNull();
  });

  test("is removed when the user leaves after a break", async () => {
    await finishSessionOnToday("break");

    await openRootTab("Home");
    await openRootTab("Today");

    expect(screen.queryByText("Break over")).toBeNull();
  });
});
