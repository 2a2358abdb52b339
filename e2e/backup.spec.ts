import { expect } from "@playwright/test";
import { signInToDrive, startFirstBackup } from "./screens/backupScreens";
import { test } from "./support/fixtures";

test("ten years of data are backed up and restored", async ({ app }) => {
  await app.openPreview({ scenario: "ten-years" });
  await startFirstBackup(app);

  await app.pressButton(/ MB · Not encrypted$/);
  await app.pressButton("Import this file");
  await app.pressButton("Replace my data");

  await expect(app.getControl("heading", "Your data is here")).toBeVisible();
});

test("a passphrase that is set from the backup page encrypts the next backup", async ({ app }) => {
  await app.openPreview({ scenario: "sample" });
  await signInToDrive(app);
  await app.pressButton(/^Passphrase, Off/);
  await app.enterText("New passphrase", "correct horse");
  await app.enterText("Type it again", "correct horse");
  await app.pressButton("Save");
  await expect(app.getControl("button", /^Passphrase, On/)).toBeVisible();

  await app.pressButton("Back up now");

  await expect(app.getControl("button", / · Encrypted$/)).toBeVisible();
});

test("a slow upload shows its progress", async ({ app }) => {
  await app.openPreview({ scenario: "sample", backup: "slow" });

  await startFirstBackup(app);

  await expect(app.getControl("progressbar", /^Backing up/)).toBeVisible();
});

for (const backup of ["offline", "forbidden"]) {
  test(`an upload with backup=${backup} reports its failure`, async ({ app }) => {
    await app.openPreview({ scenario: "sample", backup });

    await startFirstBackup(app);

    await expect(app.page.getByRole("alert")).toContainText("Backup failed, try again");
  });
}
