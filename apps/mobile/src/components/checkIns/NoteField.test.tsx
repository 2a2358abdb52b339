import { DAY_MS, MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { buildCheckIn } from "@ringlet/test/checkInBuilders";
import { openCheckIn } from "@ringlet/test/checkInInteractions";
import {
  advanceTime,
  enterText,
  openSection,
  pressButton,
  pressControl,
} from "@ringlet/test/interactions";
import { screen } from "@testing-library/react-native";

const checkIn = buildCheckIn({ note: "Sunny" });
const data = { checkIns: createMonthlyLog([checkIn]) };
const LONG_NOTE = "a".repeat(1001);

const getNoteInput = () => screen.getByLabelText("Note");
const leavePage = () => pressButton("Back");
const selectYesterday = () => pressControl("radio", /13 October, no check-in/);

describe("a note with a mood", () => {
  test.each([
    ["after a pause in typing", () => advanceTime(500)],
    ["on leaving", leavePage],
    ["on changing day", selectYesterday],
  ])("is saved %s", async (_description, performAction) => {
    const app = await openCheckIn({ data });
    await enterText("Note", "Rain");

    await performAction();

    expect(await app.readCheckIns()).toEqual([{ ...checkIn, note: "Rain" }]);
  });

  test("is saved on backgrounding, and the next day opens empty", async () => {
    const app = await openCheckIn({ data });
    await enterText("Note", "Rain");

    await app.suspendApp(DAY_MS);

    expect(await app.readCheckIns()).toEqual([{ ...checkIn, note: "Rain" }]);
    expect(getNoteInput()).toHaveDisplayValue("");
  });

  test("stays on its date when typing continues across midnight", async () => {
    const app = await openCheckIn({ data, now: "2027-10-14T23:59" });
    await enterText("Note", "Late");
    await advanceTime(MINUTE_MS);

    await enterText("Note", "Late night");
    await leavePage();

    expect(await app.readCheckIns()).toEqual([{ ...checkIn, note: "Late night" }]);
  });

  test("on an earlier day does not change the day that the next visit opens", async () => {
    await openCheckIn();
    await selectYesterday();
    await pressControl("radio", "Okay");
    await enterText("Note", "Rain");
    await leavePage();

    await openSection("Check-in");

    expect(screen.getByRole("heading", { name: "How was today?" })).toBeOnTheScreen();
  });

  test("keeps a trailing space in the input after it is autosaved", async () => {
    await openCheckIn({ data });

    await enterText("Note", "Rain and ");
    await advanceTime(500);

    expect(getNoteInput().props.value).toBe("Rain and ");
  });

  test("counts an emoji as one character, as the limit does", async () => {
    await openCheckIn({ data });

    await enterText("Note", "🌧".repeat(1000));
    await advanceTime(500);

    expect(screen.getByText("1,000 of 1,000 · Saved")).toBeOnTheScreen();
  });

  test("is listed exactly as typed", async () => {
    const note = "<b>{{count}}</b> $t(x) שלום";
    await openCheckIn({ data });

    await enterText("Note", note);
    await advanceTime(500);

    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test("is rejected over the limit, with a message, and the text stays", async () => {
    const app = await openCheckIn({ data });

    await enterText("Note", LONG_NOTE);
    await advanceTime(500);

    expect(screen.getByRole("alert")).toHaveTextContent("Note can be up to 1,000 characters.");
    expect(getNoteInput()).toHaveDisplayValue(LONG_NOTE);
    expect(await app.readCheckIns()).toEqual([checkIn]);
  });
});

describe("a note without a mood", () => {
  test("survives backgrounding and midnight, and is saved on its date with the mood", async () => {
    const app = await openCheckIn();
    await enterText("Note", "Rain");
    await app.suspendApp(DAY_MS);

    await pressControl("radio", "Okay");
    await advanceTime(500);

    expect(await app.readCheckIns()).toMatchObject([{ date: "2027-10-14", mood: 3, note: "Rain" }]);
  });

  test("does not follow to another day after Discard", async () => {
    await openCheckIn();
    await enterText("Note", "Rain");
    await selectYesterday();

    await pressButton("Discard");

    expect(screen.getByRole("heading", { name: "How was yesterday?" })).toBeOnTheScreen();
    expect(getNoteInput()).toHaveDisplayValue("");
  });
});

describe.each([
  ["without a mood", {}, "Rain", /Choose a face to keep it/],
  ["over the limit", { data }, LONG_NOTE, /too long to save/],
])("with a note %s", (_description, options, note, expectedMessage) => {
  test("a restart on the next day restores the text on its date", async () => {
    const app = await openCheckIn(options);
    await enterText("Note", note);
    await advanceTime(50);

    await app.restartApp(DAY_MS);
    await openSection("Check-in");
    await pressButton("Keep editing");

    expect(screen.getByRole("heading", { name: "How was yesterday?" })).toBeOnTheScreen();
    expect(getNoteInput()).toHaveDisplayValue(note);
  });

  test("discarding the draft of an earlier day opens today", async () => {
    const app = await openCheckIn(options);
    await enterText("Note", note);
    await advanceTime(50);
    await app.restartApp(DAY_MS);
    await openSection("Check-in");

    await pressButton("Discard");

    expect(screen.getByRole("heading", { name: "How was today?" })).toBeOnTheScreen();
  });

  test("leaving with Discard removes the stored draft", async () => {
    const app = await openCheckIn(options);
    await enterText("Note", note);
    await leavePage();

    await pressButton("Discard");

    expect((await app.readStoredData()).deviceState.noteDraft).toBeNull();
  });

  test.each([
    ["leaving", leavePage],
    ["changing day", selectYesterday],
  ])("%s asks first, and Keep editing keeps the text", async (_actionName, performAction) => {
    await openCheckIn(options);
    await enterText("Note", note);

    await performAction();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    await pressButton("Keep editing");

    expect(getNoteInput()).toHaveDisplayValue(note);
  });
});
