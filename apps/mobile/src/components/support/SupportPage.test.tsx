import { TEST_DEVICE_SETTINGS } from "@ringlet/test/createTestServices";
import { openSettings, pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

async function openSupport(regionCode: string | null) {
  const locale = { ...TEST_DEVICE_SETTINGS.getLocale(), regionCode };
  const deviceSettings = { ...TEST_DEVICE_SETTINGS, getLocale: () => locale };
  const { services } = await renderApp({ services: { deviceSettings } });
  await openSettings();
  await pressButton(/^Support, /);
  return services;
}

test("the page states which services Ringlet does not provide", async () => {
  await openSupport("GB");

  expect(screen.getByText(/not a medical, mental-health or financial service/)).toBeOnTheScreen();
});

test("a press dials the crisis line of the device's region", async () => {
  const { externalLinks } = await openSupport("AU");

  await pressButton("Call 13 11 14");

  expect(externalLinks.openedUrls).toEqual(["tel:131114"]);
});

test("the region picker replaces the contacts", async () => {
  await openSupport("GB");

  await pressButton("Region, United Kingdom");
  await pressControl("radio", "Canada");

  expect(screen.getByRole("button", { name: "Text CONNECT to 686868" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Call 999" })).toBeNull();
});

test("a device without a region gets the worldwide fallback", async () => {
  await openSupport(null);

  expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open findahelpline.com" })).toBeOnTheScreen();
});

test("a link that fails to open shows an error with the number", async () => {
  const { externalLinks } = await openSupport("GB");
  externalLinks.openUrl = () => Promise.reject(new Error("No app handles the URL"));

  await pressButton("Call 116 123");

  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t start the call.*116 123/);
});
