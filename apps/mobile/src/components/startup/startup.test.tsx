import {
  getManifestKey,
  getPartKey,
  SCHEMA_VERSION,
} from "@ringlet/store/persistence/storageLayout";
import { buildHabit } from "@ringlet/test/builders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { TEST_DEVICE_SETTINGS } from "@ringlet/test/createTestServices";
import { advanceTime, pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const RECOVERY_TITLE = "Ringlet couldn’t open your data";
const data = { items: [buildHabit()] };
const truncatedValues = { [getPartKey("items", 1, 0)]: '{"habit-1":{"id' };

async function renderOnFaultyStorage({ faults = {}, values = {} }) {
  const storage = await createFaultyStorage(data);
  Object.assign(storage.faults, faults);
  for (const [key, value] of Object.entries<string>(values)) storage.values.set(key, value);
  return { storage, ...(await renderApp({ services: { storage } })) };
}

async function confirmReset() {
  await pressButton("Start over");
  await pressButton("Erase and start over");
}

test("reads that take 6 s each complete without a write", async () => {
  const { storage } = await renderOnFaultyStorage({ faults: { readDelayMs: 6000 } });
  expect(screen.toJSON()).toBeNull();

  await advanceTime(30_000);

  expect(screen.getByRole("checkbox", { name: "Read" })).toBeOnTheScreen();
  expect(storage.mutatedKeys).toEqual([]);
});

describe("the recovery screen", () => {
  test.each([
    ["a rejected read", { faults: { isReadRejected: true } }],
    ["truncated JSON", { values: truncatedValues }],
  ])("is shown after %s, and nothing is written", async (_description, options) => {
    const { storage, suspendApp } = await renderOnFaultyStorage(options);

    await suspendApp(60_000);

    expect(screen.getByRole("heading", { name: RECOVERY_TITLE })).toBeOnTheScreen();
    expect(storage.mutatedKeys).toEqual([]);
  });

  test("asks for an update when the schema version is newer", async () => {
    const manifest = JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 });

    await renderOnFaultyStorage({ values: { [getManifestKey(1)]: manifest } });

    expect(screen.getByRole("heading", { name: "Ringlet needs an update" })).toBeOnTheScreen();
  });

  test("opens the data when a retry succeeds", async () => {
    const { storage } = await renderOnFaultyStorage({ faults: { isReadRejected: true } });
    storage.faults.isReadRejected = false;

    await pressButton("Try again");

    expect(screen.getByRole("checkbox", { name: "Read" })).toBeOnTheScreen();
  });

  test("reports a failed retry", async () => {
    await renderOnFaultyStorage({ values: truncatedValues });

    await pressButton("Try again");

    expect(screen.getByRole("alert")).toHaveTextContent(/Your data is still untouched/);
  });

  test("erases nothing when the reset is cancelled", async () => {
    const { storage } = await renderOnFaultyStorage({ values: truncatedValues });

    await pressButton("Start over");
    await pressButton("Cancel");

    expect(storage.mutatedKeys).toEqual([]);
  });

  test("opens an empty app after a reset", async () => {
    const { readStoredData } = await renderOnFaultyStorage({ values: truncatedValues });

    await confirmReset();

    expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
    expect((await readStoredData()).items).toEqual({});
  });

  test.each([
    ["write", { mutationLimit: 0 }],
    ["reload", { isReadRejected: true }],
  ])("reports a reset whose %s fails", async (_step, faults) => {
    await renderOnFaultyStorage({ faults, values: truncatedValues });

    await confirmReset();

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t start over/);
  });
});

describe("the write failure banner", () => {
  test("says that changes are not saved", async () => {
    await renderOnFaultyStorage({ faults: { mutationLimit: 0 } });

    await pressControl("checkbox", "Read");

    expect(screen.getByRole("alert")).toHaveTextContent(/changes are not saved/);
  });

  test("closes when a retry stores the change", async () => {
    const { storage, readStoredData } = await renderOnFaultyStorage({
      faults: { mutationLimit: 0 },
    });
    await pressControl("checkbox", "Read");
    storage.faults.mutationLimit = Number.POSITIVE_INFINITY;

    await pressButton("Try again");

    expect(screen.queryByRole("alert")).toBeNull();
    expect((await readStoredData()).completions).toHaveProperty("2027-10.habit-1.2027-10-14");
  });
});

test("the error boundary keeps the data, unsaved changes included", async () => {
  const storage = await createFaultyStorage(data);
  storage.faults.mutationLimit = 0;
  const getLocale = jest.fn(TEST_DEVICE_SETTINGS.getLocale);
  await renderApp({
    services: { storage, deviceSettings: { ...TEST_DEVICE_SETTINGS, getLocale } },
  });
  await pressControl("checkbox", "Read");

  getLocale.mockImplementation(() => {
    throw new Error("getLocale failed during a render");
  });
  await pressButton(/^Read, /);
  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockClear();
  getLocale.mockImplementation(TEST_DEVICE_SETTINGS.getLocale);
  await pressButton("Back to Today");

  expect(screen.getByLabelText("1 of 1 done today")).toBeOnTheScreen();
});
