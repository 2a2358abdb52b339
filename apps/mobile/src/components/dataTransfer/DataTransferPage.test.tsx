import { MAX_FILE_SIZE_BYTES } from "@ringlet/store/dataTransfer/fileFormat";
import { buildHabit } from "@ringlet/test/builders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { buildExportBytes, encodeJson, MINIMAL_DATA } from "@ringlet/test/exportFiles";
import { confirmImport, openDataTransfer, pickImportFile } from "@ringlet/test/importInteractions";
import { openRootTab, pressButton, pressButtonTwice } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

async function renderPage() {
  const storage = await createFaultyStorage({ items: [buildHabit({ id: "previous" })] });
  const app = await renderApp({ services: { storage } });
  await openDataTransfer();
  return { storage, ...app };
}

describe("export", () => {
  test("a double tap shares one file", async () => {
    const { services } = await renderPage();

    await pressButtonTwice("Export to a file");

    expect(services.fileTransfer.sharedFiles).toHaveLength(1);
  });

  test("the file is named by the date", async () => {
    const { services } = await renderPage();

    await pressButton("Export to a file");

    expect(services.fileTransfer.sharedFiles).toMatchObject([
      { fileName: "ringlet-2027-10-14.json" },
    ]);
  });

  test("Settings shows when the last one was made", async () => {
    await renderPage();

    await pressButton("Export to a file");
    await pressButton("Back");

    const name = "Export and import, Last export 14 Oct, 10:00";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("a failure is shown, and not recorded as an export", async () => {
    const { services } = await renderPage();
    jest.spyOn(services.fileTransfer, "shareFile").mockRejectedValue(new Error("ENOSPC"));

    await pressButton("Export to a file");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be made/);
    expect(screen.getByText("No export yet")).toBeOnTheScreen();
  });

  test("a file over the import limit is shared with a warning", async () => {
    const { services } = await renderPage();
    // The file's first chunk alone reaches the limit.
    const chunk = new Uint8Array(MAX_FILE_SIZE_BYTES);
    jest.spyOn(TextEncoder.prototype, "encode").mockReturnValueOnce(chunk);

    await pressButton("Export to a file");

    expect(services.fileTransfer.sharedFiles.length).toBe(1);
    expect(screen.getByRole("alert")).toHaveTextContent(/holds everything, but it is over 64 MB/);
  });

  test("the temporary copy is deleted at the next launch", async () => {
    const { services, restartApp } = await renderPage();
    await pressButton("Export to a file");
    expect(services.fileTransfer.temporaryFileNames.size).toBe(1);

    await restartApp();

    expect(services.fileTransfer.temporaryFileNames.size).toBe(0);
  });
});

describe("import", () => {
  test("the preview shows what the file holds and what it replaces", async () => {
    const { services } = await renderPage();

    await pickImportFile(services, buildExportBytes());

    expect(screen.getByText("2 check-ins")).toBeOnTheScreen();
    expect(screen.getByText("Replaces 1 on this phone")).toBeOnTheScreen();
  });

  test("the preview does not name fasting before the age gate is confirmed", async () => {
    const { services } = await renderPage();

    await pickImportFile(services, buildExportBytes());

    expect(screen.getByText("1 other entry")).toBeOnTheScreen();
    expect(screen.queryByText(/fast/i)).toBeNull();
  });

  test("the preview names the fields that will be left out", async () => {
    const { services } = await renderPage();

    await pickImportFile(services, buildExportBytes({ journal: [] }));

    expect(screen.getByText(/will leave it out: journal$/)).toBeOnTheScreen();
  });

  test("a confirmed import replaces the items on Today", async () => {
    const { services } = await renderPage();

    await pickImportFile(services, buildExportBytes());
    await confirmImport();
    await pressButton("Done");
    await pressButton("Back");
    await pressButton("Back");
    await openRootTab("Today");

    expect(screen.getByRole("checkbox", { name: /^Drink water/ })).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox", { name: "Read" })).toBeNull();
  });

  test("the confirmation on an empty install says that there are no entries", async () => {
    const { services } = await renderApp();
    await openDataTransfer();
    await pickImportFile(services, buildExportBytes());

    await pressButton("Import this file");

    expect(screen.getByText(/^You have no entries on this phone yet/)).toBeOnTheScreen();
  });

  test("a cancelled confirmation writes nothing", async () => {
    const { services, storage } = await renderPage();

    await pickImportFile(services, buildExportBytes());
    await pressButton("Import this file");
    await pressButton("Cancel");

    expect(storage.mutatedKeys).toEqual([]);
  });

  test("a cancelled picker stays on the screen", async () => {
    const { services } = await renderPage();

    await pickImportFile(services, undefined);

    expect(screen.getByRole("button", { name: "Export to a file" })).toBeOnTheScreen();
  });

  test("a failed write is shown, and can be retried", async () => {
    const { services, storage } = await renderPage();
    await pickImportFile(services, buildExportBytes());
    storage.faults.mutationLimit = 0;
    await confirmImport();
    expect(screen.getByRole("alert")).toHaveTextContent(/your data is unchanged/);
    storage.faults.mutationLimit = Number.POSITIVE_INFINITY;

    await confirmImport();

    expect(screen.getByRole("heading", { name: "Your data is here" })).toBeOnTheScreen();
  });

  test.each([
    ["an empty file", Buffer.alloc(0), /is empty/],
    ["a photo", Buffer.from([0x89, 0x50, 0x4e, 0x47]), /looks like a photo/],
    ["another app's JSON", encodeJson({ habits: [] }), /another app/],
    ["a newer file", encodeJson({ format: "ringlet", schemaVersion: 2 }), /newer version/],
    ["an oversized file", Buffer.alloc(MAX_FILE_SIZE_BYTES + 1), /over 64 MB/],
    [
      "an invalid field",
      buildExportBytes({ habits: [{ ...MINIMAL_DATA.habits[0], perDay: 21 }] }),
      /data\.habits\[0\]\.perDay can be at most 20/,
    ],
  ])("%s has its own message, and writes nothing", async (_description, bytes, expectedMessage) => {
    const { services, storage } = await renderPage();

    await pickImportFile(services, bytes);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(storage.mutatedKeys).toEqual([]);
  });
});
