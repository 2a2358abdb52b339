import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { EASY_START_IDEAS } from "@ringlet/ideas/starterPacks";
import {
  getHeading,
  openRootTab,
  openSettings,
  pressButton,
  pressButtonTwice,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { pressHardwareBack } from "@ringlet/test/systemInteractions";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

const STEP_TITLES = [
  "Welcome to Ringlet",
  "Grow at your own pace",
  "For your eyes only",
  "Pick your look",
  "Start small",
];

async function advanceToStep(title: string) {
  for (let index = 0; index < STEP_TITLES.indexOf(title); index++) await pressButton("Next");
}

async function renderFreshInstall(stepTitle = "Welcome to Ringlet") {
  const app = await renderApp({ services: { storage: createMemoryStorage() } });
  await advanceToStep(stepTitle);
  return app;
}

test("acceptance check 1, fresh install: after Skip, Home and Today show empty states with Add", async () => {
  await renderFreshInstall();

  await pressButton("Skip");
  expect(getHeading("Nothing here yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add" })).toBeOnTheScreen();

  await openRootTab("Today");
  expect(getHeading("Nothing due today")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add" })).toBeOnTheScreen();
});

test("the first step states the minimum age and where data is stored", async () => {
  await renderFreshInstall();

  expect(
    screen.getByText("For ages 13 and over. Your data stays on your phone."),
  ).toBeOnTheScreen();
});

test.each(STEP_TITLES)("the step %s has a Skip button", async (title) => {
  await renderFreshInstall(title);

  expect(getHeading(title)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Skip" })).toBeOnTheScreen();
});

test("the launch after Skip opens Today", async () => {
  const app = await renderFreshInstall();
  await pressButton("Skip");

  await app.restartApp();

  expect(getHeading("Today")).toBeOnTheScreen();
});

test("onboarding restarts at its first step after Delete all data", async () => {
  await renderFreshInstall("Start small");
  await pressButton("Start easy");
  await openSettings();

  await pressButton("Delete all data");
  await pressButton("Delete for good");

  expect(getHeading("Welcome to Ringlet")).toBeOnTheScreen();
});

test("a sample ring is checked without storing a completion", async () => {
  const app = await renderFreshInstall();

  await pressControl("checkbox", "Text a friend");

  expect(screen.getByRole("checkbox", { name: "Text a friend" })).toBeChecked();
  expect((await app.readStoredData()).completions).toEqual({});
});

test("the selected look is kept after Skip", async () => {
  const app = await renderFreshInstall("Pick your look");
  await pressControl("radio", "Calm");

  await pressButton("Skip");

  expect((await app.readStoredData()).settings.look).toBe("calm");
});

test("Back opens the previous step", async () => {
  await renderFreshInstall("For your eyes only");

  await pressButton("Back");

  expect(getHeading("Grow at your own pace")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the hardware back button opens the previous step", async () => {
    await renderFreshInstall("For your eyes only");

    await pressHardwareBack();

    expect(getHeading("Grow at your own pace")).toBeOnTheScreen();
  });
}

describe("Start easy", () => {
  test("lists the habits that it creates", async () => {
    await renderFreshInstall("Start small");

    for (const { easy } of EASY_START_IDEAS)
      expect(screen.getAllByText(easy.name)[0]).toBeOnTheScreen();
  });

  test("opens Today with three rings", async () => {
    await renderFreshInstall("Start small");

    await pressButton("Start easy");

    expect(getHeading("Today")).toBeOnTheScreen();
    expect(screen.getAllByRole("checkbox")).toHaveLength(3);
  });
});

describe("a starter pack selection", () => {
  test("creates the checked habit and room, and opens Today", async () => {
    const app = await renderFreshInstall("Start small");
    await pressControl("checkbox", /^Read two pages, /);
    await pressControl("checkbox", /^Kitchen, /);

    await pressButton("Start with 2 picks");

    expect(screen.getByRole("checkbox", { name: "Read two pages" })).toBeOnTheScreen();
    expect(Object.values((await app.readStoredData()).rooms)).toMatchObject([{ name: "Kitchen" }]);
  });

  test("excludes an option that was unchecked", async () => {
    const app = await renderFreshInstall("Start small");
    await pressControl("checkbox", /^Read two pages, /);
    await pressControl("checkbox", /^Kitchen, /);

    await pressControl("checkbox", /^Kitchen, /);
    await pressButton("Start with 1 pick");

    expect((await app.readStoredData()).rooms).toEqual({});
  });

  test("is created once by a double press", async () => {
    const app = await renderFreshInstall("Start small");
    await pressControl("checkbox", /^Kitchen, /);

    await pressButtonTwice("Start with 1 pick");

    expect(Object.values((await app.readStoredData()).rooms)).toHaveLength(1);
  });

  test("is kept after Back and Next", async () => {
    await renderFreshInstall("Start small");
    await pressControl("checkbox", /^Kitchen, /);

    await pressButton("Back");
    await pressButton("Next");

    expect(screen.getByRole("checkbox", { name: /^Kitchen, / })).toBeChecked();
  });

  test("is discarded by Skip", async () => {
    const app = await renderFreshInstall("Start small");
    await pressControl("checkbox", /^Kitchen, /);

    await pressButton("Skip");

    expect((await app.readStoredData()).items).toEqual({});
  });
});

describe("the replayed tour", () => {
  async function openTour() {
    await renderApp();
    await openSettings();
    await pressButton("Replay the tour");
  }

  test("returns to Settings after its third step", async () => {
    await openTour();
    await advanceToStep("For your eyes only");

    await pressButton("Done");

    expect(getHeading("Settings")).toBeOnTheScreen();
  });

  test.each(["Skip", "Back"])("returns to Settings on %s from its first step", async (label) => {
    await openTour();

    await pressButton(label);

    expect(getHeading("Settings")).toBeOnTheScreen();
  });
});
