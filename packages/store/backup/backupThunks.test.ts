import { decodeJson } from "@ringlet/test/exportFiles";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { setPassphrase } from "../dataTransfer/passphraseThunks";
import { selectLastBackupAt } from "./backupSelectors";
import { createBackup } from "./backupThunks";

test("a backup sets lastBackupAt", async () => {
  const { store } = await openTestStore();

  const { createdAt } = await store.dispatch(createBackup());

  expect(selectLastBackupAt(store.getState())).toBe(createdAt);
});

test("a failed backup leaves lastBackupAt unchanged", async () => {
  const { store, services } = await openTestStore();
  services.backupStore.setMode("offline");

  await expect(store.dispatch(createBackup())).rejects.toMatchObject({ reason: "offline" });
  expect(selectLastBackupAt(store.getState())).toBeNull();
});

test("with a passphrase, the uploaded file is encrypted", async () => {
  const { store, services } = await openTestStore();
  await store.dispatch(setPassphrase("correct horse"));

  const { id, encrypted } = await store.dispatch(createBackup());

  const file = decodeJson(await services.backupStore.download(id));
  expect([encrypted, file.format]).toEqual([true, "ringlet-encrypted"]);
});

test("with a lost passphrase key, nothing is uploaded", async () => {
  const { store, services } = await openTestStore();
  await store.dispatch(setPassphrase("correct horse"));
  await services.secretStorage.deleteSecret("exportKey");

  await expect(store.dispatch(createBackup())).rejects.toMatchObject({ reason: "unreadableKey" });
  expect(await services.backupStore.list()).toEqual([]);
});
