import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { flushUserData } from "../persistence/persistenceThunks";
import { UnreadableKeyError } from "./exportKey";
import { setPassphrase } from "./passphraseThunks";
import { shareStorageCopy } from "./storageCopy";

test("with a lost passphrase key, no plain storage copy is shared", async () => {
  const { store, services } = await openTestStore();
  await store.dispatch(setPassphrase("correct horse"));
  await store.dispatch(flushUserData());
  await services.secretStorage.deleteSecret("exportKey");

  await expect(shareStorageCopy(services)).rejects.toThrow(UnreadableKeyError);
  expect(services.fileTransfer.sharedFiles).toEqual([]);
});
