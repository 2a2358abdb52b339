import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { openFileBytes } from "@ringlet/test/exportFiles";
import { openTestStore } from "@ringlet/test/openTestStore";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { endFast, startFast } from "../fasting/fastThunks";
import { finishSession, pauseSession, resumeSession, startSession } from "../focus/focusThunks";
import type { AppThunk } from "../storeTypes";
import { createExportBytes } from "./exportThunks";

const clockChangeArbitrary = fc.constantFrom(-90 * DAY_MS, -HOUR_MS, -1, 0, 2 * MINUTE_MS, HOUR_MS);

test.each<["focusSessions" | "fasts", AppThunk<unknown>[]]>([
  ["focusSessions", [startSession("focus"), pauseSession(), resumeSession(), finishSession()]],
  ["fasts", [startFast(), endFast()]],
])("%s that were recorded across clock changes can be imported", async (logName, thunks) => {
  const stepsArbitrary = fc.array(fc.tuple(clockChangeArbitrary, fc.constantFrom(...thunks)));
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { store } = await openTestStore();
    for (const [clockChangeMs, thunk] of steps) {
      vi.setSystemTime(Date.now() + clockChangeMs);
      store.dispatch(thunk);
    }
    store.close();

    const { bytes } = await store.dispatch(createExportBytes());
    const { data } = await openFileBytes(bytes);

    expect(data[logName]).toEqual(store.getState().data[logName]);
  });

  await fc.assert(property);
});
