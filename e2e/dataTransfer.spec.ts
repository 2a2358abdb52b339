import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import {
  confirmImport,
  openDataTransfer,
  pickImportFile,
  setPassphrase,
  submitPassphrase,
} from "./support/dataTransferSteps";
import { test } from "./support/fixtures";
import type { PreviewApp } from "./support/PreviewApp";

const PASSPHRASE = "four unrelated words here";

/** Returns the path and the parsed content of the downloaded file. */
async function downloadExport(app: PreviewApp) {
  const download = app.page.waitForEvent("download");
  await app.pressButton("Export to a file");
  const filePath = await (await download).path();
  return { filePath, document: JSON.parse(await readFile(filePath, "utf8")) };
}

/** Starts and ends on the export and import screen. */
async function deleteAllData(app: PreviewApp) {
  await app.pressButton("Back");
  await app.pressButton("Delete all data");
  await app.page
    .getByRole("dialog")
    .getByRole("button", { name: /^Delete/ })
    .click();
  await app.pressButton("Skip");
  await openDataTransfer(app);
  expect((await downloadExport(app)).document.data.habits).toEqual([]);
}

async function removePassphrase(app: PreviewApp) {
  await app.pressButton(/^Passphrase, On/);
  await app.pressButton("Remove passphrase");
  await app.pressButton("Remove");
}

test("a downloaded plain export restores everything after Delete all data", async ({ app }) => {
  await app.openPreview({ scenario: "sample" });
  await openDataTransfer(app);
  const plainExport = await downloadExport(app);
  await deleteAllData(app);

  await pickImportFile(app, plainExport.filePath);
  await confirmImport(app);
  await app.pressButton("Done");

  expect((await downloadExport(app)).document.data).toEqual(plainExport.document.data);
});

test("a downloaded encrypted export restores everything after Delete all data", async ({ app }) => {
  await app.openPreview({ scenario: "sample" });
  await openDataTransfer(app);
  const plainExport = await downloadExport(app);
  await setPassphrase(app, PASSPHRASE);
  const encryptedExport = await downloadExport(app);
  await deleteAllData(app);

  await pickImportFile(app, encryptedExport.filePath);
  await submitPassphrase(app, PASSPHRASE);
  await confirmImport(app);
  await app.pressButton("Done");
  await removePassphrase(app);

  expect((await downloadExport(app)).document.data).toEqual(plainExport.document.data);
});

test("the progress bar advances while ten years of data are opened", async ({ app }) => {
  await app.openPreview({ scenario: "ten-years" });
  await openDataTransfer(app);
  const { filePath } = await downloadExport(app);
  const session = await app.page.context().newCDPSession(app.page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: 6 });

  // The predicate runs once per animation frame, so it sees only values that were rendered.
  const partialPercent = app.page.waitForFunction(() => {
    const percent = Number(document.querySelector("[role=progressbar]")?.ariaValueNow);
    return percent < 100 && percent;
  });
  await pickImportFile(app, filePath);

  expect(await (await partialPercent).jsonValue()).toBeGreaterThan(0);
});

test("importPath opens the app on the file's data", async ({ app }) => {
  await app.page.route("/export.json", (route) =>
    route.fulfill({ path: "test/fixtures/minimalExport.json" }),
  );

  await app.openPreview({ importPath: "/export.json" });

  await expect(app.getControl("checkbox", /^Drink water/)).toBeVisible();
});

test("importPath shows the field path of an invalid file", async ({ app }) => {
  await app.page.route("/export.json", (route) =>
    route.fulfill({ json: { format: "ringlet", schemaVersion: 1 } }),
  );

  await app.openPreview({ importPath: "/export.json" });

  await expect(app.page.getByRole("dialog")).toContainText("exportedAt is missing");
});
