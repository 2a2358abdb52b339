import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { buildCheckIn } from "@ringlet/test/checkInBuilders";
import { buildExportBytes, decodeJson, openFileBytes } from "@ringlet/test/exportFiles";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { createExportBytes } from "../dataTransfer/exportThunks";
import { replaceUserData } from "../dataTransfer/importThunks";
import { deleteAllData } from "../reset/deleteAllData";
import { selectCheckInOnDate } from "./checkInSelectors";
import { selectNoteDraft, selectNoteDraftIssue } from "./noteDraftSelectors";
import { updateNoteDraft } from "./noteDraftThunks";

const checkIn = buildCheckIn({ note: "Sunny" });
const { date } = checkIn;

async function openStoreWithDraft(note: string) {
  const { store } = await openTestStore();
  store.dispatch(updateNoteDraft(date, note));
  return store;
}

test("a launch moves a valid draft to its check-in", async () => {
  const deviceState = { noteDraft: { date, note: "Rain" } };

  const { store } = await openTestStore({
    data: { checkIns: createMonthlyLog([checkIn]), deviceState },
  });

  expect(selectCheckInOnDate(store.getState(), date)?.note).toBe("Rain");
  expect(selectNoteDraft(store.getState())).toBeNull();
});

test("a blank draft needs no mood", async () => {
  const store = await openStoreWithDraft(" \n");

  expect(selectNoteDraftIssue(store.getState())).toBeNull();
});

test("a draft is truncated to 100,000 code units", async () => {
  const store = await openStoreWithDraft("a".repeat(100_001));

  expect(selectNoteDraft(store.getState())?.note).toHaveLength(100_000);
});

test("an export omits the draft", async () => {
  const store = await openStoreWithDraft("Rain");

  const { bytes } = await store.dispatch(createExportBytes());

  expect(JSON.stringify(decodeJson(bytes))).not.toContain("Rain");
});

test("an import removes the draft", async () => {
  const store = await openStoreWithDraft("Rain");

  await store.dispatch(replaceUserData(await openFileBytes(buildExportBytes({}))));

  expect(selectNoteDraft(store.getState())).toBeNull();
});

test("deleting all data removes the draft", async () => {
  const store = await openStoreWithDraft("Rain");

  await store.dispatch(deleteAllData());

  expect(selectNoteDraft(store.getState())).toBeNull();
});
