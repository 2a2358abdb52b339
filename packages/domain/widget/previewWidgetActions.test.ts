import {
  buildIncrementAction,
  buildMoodAction,
  buildWidgetSnapshot,
  WIDGET_DATA,
} from "@ringlet/test/widgetBuilders";
import { expect, test } from "vitest";
import { previewWidgetActions } from "./previewWidgetActions";

const snapshot = buildWidgetSnapshot(WIDGET_DATA);

test("an action changes only its own date", () => {
  const days = previewWidgetActions(snapshot, [buildIncrementAction({ date: "2027-10-16" })]);

  expect(days.map(({ doneCount }) => doneCount)).toEqual([1, 0, 1, 0, 0, 0, 0, 0]);
});

test("a count stops at the required count", () => {
  const queue = [buildIncrementAction({ id: "first" }), buildIncrementAction({ id: "second" })];

  expect(previewWidgetActions(snapshot, queue)[0]?.items[0]?.count).toBe(1);
});

test("an action that the snapshot includes is not counted again", () => {
  const action = buildIncrementAction({ itemId: "habit-2" });

  expect(previewWidgetActions({ ...snapshot, appliedActionIds: [action.id] }, [action])).toEqual(
    snapshot.days,
  );
});

test("a queued mood does not appear while the lock is on", () => {
  const lockedSnapshot = buildWidgetSnapshot(WIDGET_DATA, { isLocked: true });

  expect(previewWidgetActions(lockedSnapshot, [buildMoodAction(2)])[0]?.mood).toBeNull();
});
