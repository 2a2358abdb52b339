import { MAX_DISMISSED_TIP_COUNT } from "@ringlet/domain/settings/settingsSchema";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { openDatabase } from "../persistence/database";
import { flushUserData } from "../persistence/persistenceThunks";
import { tipDismissed } from "./settingsSlice";

test("the data still loads after a tip is added to a full tipsDismissed", async () => {
  const tipsDismissed = Array.from(
    { length: MAX_DISMISSED_TIP_COUNT },
    (_, index) => `tip-${index}`,
  );
  const { store, services } = await openTestStore({ data: { settings: { tipsDismissed } } });

  store.dispatch(tipDismissed("goals"));
  await store.dispatch(flushUserData());

  const { loadedData } = await openDatabase(services.storage);
  expect(loadedData.settings.tipsDismissed).toContain("goals");
});
