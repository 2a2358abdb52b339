import { buildHabit } from "@ringlet/test/builders";
import { openRootTab, openSettings, pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";
import tokens from "../../theme/tokens.json";

const countTips = () => screen.queryAllByLabelText(/^Dismiss tip/).length;

test("without data, Home shows an empty state with an Add button", async () => {
  await renderApp();

  await openRootTab("Home");

  expect(screen.getByRole("heading", { name: "Nothing here yet" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add" })).toBeOnTheScreen();
});

test("the Habits card updates after a completion on Today", async () => {
  await renderApp({ data: { items: [buildHabit()] } });
  await openRootTab("Home");
  expect(screen.getByRole("button", { name: "Habits, 1 left today" })).toBeOnTheScreen();

  await openRootTab("Today");
  await pressControl("checkbox", "Read");
  await openRootTab("Home");

  expect(screen.getByRole("button", { name: "Habits, Nothing left today" })).toBeOnTheScreen();
});

test("only the dismissed tip is gone after a restart", async () => {
  const app = await renderApp();
  await openRootTab("Home");
  const initialTipCount = countTips();

  await pressButton("Dismiss tip: Tick past days too.");
  await app.restartApp();
  await openRootTab("Home");

  expect(screen.queryByText("Tick past days too.")).toBeNull();
  expect(countTips()).toBe(initialTipCount - 1);
});

describe("the look picker in Settings", () => {
  test("applies the look at once", async () => {
    await renderApp();
    await openSettings();

    await pressControl("radio", "Calm");

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
      color: tokens.calm.light.text,
    });
  });

  test("keeps the look after a restart", async () => {
    const app = await renderApp();
    await openSettings();
    await pressControl("radio", "Calm");

    await app.restartApp();
    await openSettings();

    expect(screen.getByRole("radio", { name: "Calm" })).toBeChecked();
  });
});
