import { HOUR_MS, MINUTE_MS } from "@ringlet/domain/dates/localDate";
import type { Fast } from "@ringlet/domain/fasting/fastSchema";
import { listAllRecords } from "@ringlet/domain/records/monthlyLog";
import { buildFast, buildFastData } from "@ringlet/test/fastBuilders";
import {
  advanceTime,
  getButton,
  openRootTab,
  openSection,
  pickDateTime,
  pressButton,
  pressButtonTwice,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const endedFast = buildFast("2027-10-11T20:00:30", "2027-10-12T08:00:30");
const openFast = buildFast("2027-10-14T07:30", null);
const expiredFast = buildFast("2027-10-01T20:00", null);

async function openFasting(...fasts: Fast[]) {
  const app = await renderApp({ data: buildFastData(...fasts) });
  await openSection("Fasting");
  const readStoredFasts = async () => listAllRecords((await app.readStoredData()).fasts);
  return { ...app, readStoredFasts };
}

describe("the age gate", () => {
  test("acceptance check 7, Cancel returns to Home and no fast exists", async () => {
    const app = await renderApp();
    await openSection("Fasting");

    await pressButton("Cancel");

    const { fasts, settings } = await app.readStoredData();
    expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
    expect(fasts).toEqual({});
    expect(settings.ageConfirmed18).toBe(false);
  });

  test("shows the full disclaimer", async () => {
    await renderApp();

    await openSection("Fasting");

    expect(screen.getByText(/not medical advice.*eating disorder/)).toBeOnTheScreen();
  });

  test("stays confirmed after a restart", async () => {
    const app = await renderApp();
    await openSection("Fasting");
    await pressButton("I am 18 or older");

    await app.restartApp();
    await openSection("Fasting");

    expect(getButton("Start")).toBeOnTheScreen();
  });

  test("hides a stored fast from Home until it is confirmed", async () => {
    await renderApp({ data: { ...buildFastData(openFast), settings: { ageConfirmed18: false } } });

    await openRootTab("Home");

    expect(getButton("Fasting, For ages 18 and over")).toBeOnTheScreen();
  });
});

test("the log shows the short disclaimer", async () => {
  await openFasting();

  expect(screen.getByText(/^Not medical advice/)).toBeOnTheScreen();
});

describe("an open fast", () => {
  test("continues through a restart and ends with its duration", async () => {
    const app = await openFasting();
    await pressButtonTwice("Start");
    await app.restartApp(3 * HOUR_MS);
    await openSection("Fasting");

    await pressButton("End");

    expect(getButton("14 Oct, 10:00 – 13:00, 3 h")).toBeOnTheScreen();
  });

  test("updates its elapsed time without writing to storage", async () => {
    const { services } = await openFasting(openFast);
    const writeSpy = jest.spyOn(services.storage, "multiSet");

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole("timer")).toHaveAccessibleName("2 h 31 min since the start");
    expect(writeSpy).not.toHaveBeenCalled();
  });

  test("is not followed by another when End is double-tapped", async () => {
    const app = await openFasting(openFast);

    await pressButton("End");
    await pressButton("Start");

    expect(await app.readStoredFasts()).toHaveLength(1);
  });

  test("is reopened when End is undone", async () => {
    const app = await openFasting(openFast);
    await pressButton("End");

    await pressButton("Undo");

    expect(await app.readStoredFasts()).toEqual([openFast]);
  });

  test("asks for its end after 7 days", async () => {
    await openFasting(expiredFast);

    await pressButton("Set end time");
    await pickDateTime("End date", "2027-10-02T12:00");
    await pickDateTime("End time", "2027-10-02T10:00");
    await pressButton("Save");

    expect(getButton("1 Oct, 20:00 – 2 Oct, 10:00, 14 h")).toBeOnTheScreen();
  });

  test("is not replaced by another when Delete is double-tapped", async () => {
    const app = await openFasting(expiredFast);

    await pressButton("Delete this fast");
    await pressButton("Start");

    expect(await app.readStoredFasts()).toEqual([]);
  });

  test("is restored by Undo after it has expired and been deleted", async () => {
    const app = await openFasting(expiredFast);
    await pressButton("Delete this fast");

    await pressButton("Undo");

    expect(await app.readStoredFasts()).toEqual([expiredFast]);
  });
});

describe("the editor", () => {
  async function saveEndBeforeStart() {
    const app = await openFasting(endedFast);
    await pressButton(/^11 Oct, /);
    await pickDateTime("End date", "2027-10-10T12:00");
    await pressButton("Save");
    return app;
  }

  test("acceptance check 8, an end before the start is rejected with a message", async () => {
    const app = await saveEndBeforeStart();

    expect(screen.getByRole("alert")).toHaveTextContent("The end must be after the start.");
    expect(getButton("End date, 10 October 2027")).toBeOnTheScreen();
    expect(await app.readStoredFasts()).toEqual([endedFast]);
  });

  test("removes the end's message when the start is corrected", async () => {
    await saveEndBeforeStart();

    await pickDateTime("Start date", "2027-10-09T12:00");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("rejects a fast of more than 7 days with a message", async () => {
    await openFasting(endedFast);
    await pressButton(/^11 Oct, /);

    await pickDateTime("Start date", "2027-10-01T12:00");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/longer than 7 days/);
  });

  test("keeps the seconds of unchanged times", async () => {
    const app = await openFasting(endedFast);
    await pressButton(/^11 Oct, /);

    await pressButton("Save");

    expect(await app.readStoredFasts()).toEqual([endedFast]);
  });

  test("has no default times for a new fast", async () => {
    await openFasting(endedFast);

    await pressButton("Add a fast");

    expect(screen.getAllByRole("button", { name: /, Not set$/ })).toHaveLength(4);
  });

  test("saves a new fast without an end as open", async () => {
    await openFasting();
    await pressButton("Add a fast");

    await pickDateTime("Start date", "2027-10-13T12:00");
    await pickDateTime("Start time", "2027-10-13T21:15");
    await pressButton("Save");

    expect(screen.getByText("Started yesterday at 21:15")).toBeOnTheScreen();
  });

  test("deletes the fast", async () => {
    const app = await openFasting(endedFast);
    await pressButton(/^11 Oct, /);

    await pressButton("Delete this fast");

    expect(await app.readStoredFasts()).toEqual([]);
  });
});
