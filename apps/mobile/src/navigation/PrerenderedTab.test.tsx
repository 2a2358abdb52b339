import { HOUR_MS } from "@ringlet/domain/dates/localDate";
import { buildHabit } from "@ringlet/test/builders";
import { advanceTime, openRootTab, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";
import { PRERENDER_DELAY_MS } from "./PrerenderedTab";

test("a tab shows a completion made before its first focus", async () => {
  await renderApp({ data: { items: [buildHabit()] } });
  await advanceTime(PRERENDER_DELAY_MS);
  await pressControl("checkbox", "Read");

  await openRootTab("Home");

  expect(screen.getByRole("button", { name: "Habits, Nothing left today" })).toBeOnTheScreen();
});

test("a tab shows a date that changed before its first focus", async () => {
  const app = await renderApp({ now: "2027-12-31T23:30:00" });
  await advanceTime(PRERENDER_DELAY_MS);
  await app.suspendApp(HOUR_MS);

  await openRootTab("Year");

  expect(screen.getByRole("heading", { name: "2028" })).toBeOnTheScreen();
});
