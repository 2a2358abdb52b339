import { DAY_MS, MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { buildChore, buildCompletions, buildHabit } from "@ringlet/test/builders";
import {
  advanceTime,
  flushPendingWork,
  openRootTab,
  pressButton,
  pressTab,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { act, screen } from "@testing-library/react-native";
import { TAB_ROLE } from "../common/controls/tabRole";

const habit = buildHabit();
const data = { items: [habit, buildChore()] };

const getTab = (name: string) => screen.getByRole(TAB_ROLE, { name });

async function renderWithFilter(now?: string) {
  const app = await renderApp({ data, now });
  await pressTab("Keeping up");
  return app;
}

async function openTodayLink(app) {
  await act(async () => app.services.incomingLinks.emitUrl("ringlet://today"));
  await flushPendingWork();
}

describe("a link to Today", () => {
  test("selects All each time", async () => {
    const app = await renderWithFilter();
    await openTodayLink(app);
    await pressTab("Keeping up");

    await openTodayLink(app);

    expect(getTab("All")).toBeSelected();
  });

  test("does not reset a filter that is selected afterwards", async () => {
    await openTodayLink(await renderApp({ data }));
    await pressTab("Keeping up");

    await openRootTab("Home");
    await openRootTab("Today");

    expect(getTab("Keeping up")).toBeSelected();
  });
});

describe("a date change", () => {
  test("selects All each time", async () => {
    const app = await renderWithFilter();
    await app.suspendApp(DAY_MS);
    await pressTab("Keeping up");

    await app.suspendApp(DAY_MS);

    expect(getTab("All")).toBeSelected();
  });

  test("selects All while another tab is open", async () => {
    const app = await renderWithFilter();
    await openRootTab("Home");

    await app.suspendApp(DAY_MS);
    await openRootTab("Today");

    expect(getTab("All")).toBeSelected();
  });

  test("does not close a screen that is open above Today", async () => {
    await renderWithFilter("2027-10-14T23:59");
    await pressButton(/^Water the plants/);

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole("heading", { name: "Water the plants" })).toBeOnTheScreen();
  });
});

test("a completed filter names its own group", async () => {
  const completions = buildCompletions({ [habit.id]: { "2027-10-14": 1 } });
  await renderApp({ data: { ...data, completions } });

  await pressTab("Habits");

  expect(screen.getByRole("heading", { name: "Habits done for today" })).toBeOnTheScreen();
});

test("an empty filter names its own group", async () => {
  await renderApp({ data: { items: [buildChore()] } });

  await pressTab("Habits");

  expect(screen.getByRole("heading", { name: "No habits due today" })).toBeOnTheScreen();
});
