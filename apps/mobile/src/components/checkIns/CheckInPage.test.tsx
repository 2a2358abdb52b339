import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { buildCheckIn } from "@ringlet/test/checkInBuilders";
import { openCheckIn } from "@ringlet/test/checkInInteractions";
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pressTab,
} from "@ringlet/test/interactions";
import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

const checkIn = buildCheckIn({ note: "Sunny" });
const data = { checkIns: createMonthlyLog([checkIn]) };

const getNoteInput = () => screen.getByLabelText("Note");
const leavePage = () => pressButton("Back");

test("a press on a mood saves it at once", async () => {
  const app = await openCheckIn();

  await pressControl("radio", "Low");

  expect(screen.getByRole("radio", { name: "Low" })).toBeChecked();
  expect(await app.readCheckIns()).toMatchObject([{ date: "2027-10-14", mood: 2, note: null }]);
});

test("the Home card shows today's mood", async () => {
  await openCheckIn();
  await pressControl("radio", "Great");

  await leavePage();

  expect(screen.getByRole("button", { name: "Check-in, Today: Great" })).toBeOnTheScreen();
});

test("a day of an earlier month can be filled in", async () => {
  const app = await openCheckIn();
  await pressTab("Month");
  await pressButton("Previous month");

  await pressControl("radio", /20 September, no check-in/);
  await pressControl("radio", "Okay");

  expect(await app.readCheckIns()).toMatchObject([{ date: "2027-09-20", mood: 3 }]);
});

test("a future day is disabled", async () => {
  await openCheckIn();

  expect(screen.getByRole("radio", { name: /15 October/ })).toBeDisabled();
});

test("the footer has the disclaimer and the region's contacts", async () => {
  await openCheckIn();

  expect(screen.getByText(/a diary, not a health service/)).toBeOnTheScreen();
  expect(screen.getByText("Samaritans")).toBeOnTheScreen();
});

describe("deleting", () => {
  test("removes the mood and the note", async () => {
    const app = await openCheckIn({ data });

    await pressButton("Delete check-in");

    expect(getNoteInput()).toHaveDisplayValue("");
    expect(await app.readCheckIns()).toEqual([]);
  });

  test("dismisses the keyboard, which would cover Undo", async () => {
    await openCheckIn({ data });
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await pressButton("Delete check-in");

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("Undo restores the mood and the latest text", async () => {
    const app = await openCheckIn({ data });
    await enterText("Note", "Sunny, then rain");
    await pressButton("Delete check-in");

    await pressButton("Undo");

    expect(await app.readCheckIns()).toMatchObject([{ mood: 4, note: "Sunny, then rain" }]);
  });
});

describe("the week strip after Sunday midnight", () => {
  const now = "2027-10-17T23:59";

  test("stays on the week of the note that is being edited", async () => {
    await openCheckIn({ now });
    await enterText("Note", "Late");

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole("radio", { name: /17 October/ })).toBeChecked();
  });

  test("moves to the new week on Back to today", async () => {
    await openCheckIn({ now });
    await pressControl("radio", /16 October/);
    await advanceTime(MINUTE_MS);

    await pressButton("Back to today");

    expect(screen.getByRole("radio", { name: /18 October/ })).toBeChecked();
  });
});
