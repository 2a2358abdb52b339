import { buildHabit } from "@ringlet/test/builders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { openSection, pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";

async function renderWithRuntime(services = {}) {
  const appRuntime = { hasStaleTimeZone: jest.fn(() => false), reloadApp: jest.fn() };
  const app = await renderApp({ services: { appRuntime, ...services } });

  async function changeTimeZone() {
    appRuntime.hasStaleTimeZone.mockReturnValue(true);
    await app.suspendApp(1000);
  }

  return { ...app, changeTimeZone, reloadApp: appRuntime.reloadApp };
}

test("the app reloads when it returns to the foreground in another time zone", async () => {
  const app = await renderWithRuntime();

  await app.changeTimeZone();

  expect(app.reloadApp).toHaveBeenCalledTimes(1);
});

test("the app does not reload in the same time zone", async () => {
  const app = await renderWithRuntime();

  await app.suspendApp(1000);

  expect(app.reloadApp).not.toHaveBeenCalled();
});

test("the reload waits until a pushed screen is closed", async () => {
  const app = await renderWithRuntime();
  await openSection("Wins");
  await app.changeTimeZone();
  expect(app.reloadApp).not.toHaveBeenCalled();

  await pressButton("Back");

  expect(app.reloadApp).toHaveBeenCalledTimes(1);
});

test("the app does not reload while a change cannot be stored", async () => {
  const storage = await createFaultyStorage({ items: [buildHabit()] });
  const app = await renderWithRuntime({ storage });
  storage.faults.mutationLimit = 0;
  await pressControl("checkbox", "Read");

  await app.changeTimeZone();

  expect(app.reloadApp).not.toHaveBeenCalled();
});
