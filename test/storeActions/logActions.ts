import { HOUR_MS, toDateTime, toTimestamp } from "@ringlet/domain/dates/localDate";
import { applySessionDraft, SESSION_MINUTES_RANGE } from "@ringlet/domain/focus/sessionDraft";
import { listAllRecords } from "@ringlet/domain/records/monthlyLog";
import { MAX_AMOUNT, trackerTypeSchema } from "@ringlet/domain/trackers/trackerSchema";
import { fromHundredths } from "@ringlet/domain/trackers/trackerTotals";
import { deleteCheckIn, saveCheckIn } from "@ringlet/store/checkIns/checkInThunks";
import { fastsDeleted } from "@ringlet/store/fasting/fastsSlice";
import { endFast, saveFast, startFast } from "@ringlet/store/fasting/fastThunks";
import { focusSessionsDeleted } from "@ringlet/store/focus/focusSessionsSlice";
import {
  finishSession,
  pauseSession,
  resumeSession,
  saveSession,
  startSession,
} from "@ringlet/store/focus/focusThunks";
import {
  addTrackerStep,
  deleteTrackerStep,
  updateTrackerStep,
} from "@ringlet/store/trackers/trackerStepThunks";
import { trackersDeleted } from "@ringlet/store/trackers/trackersSlice";
import { saveTracker } from "@ringlet/store/trackers/trackerThunks";
import type { UserData } from "@ringlet/store/userData";
import { winsDeleted } from "@ringlet/store/wins/winsSlice";
import { saveWin } from "@ringlet/store/wins/winThunks";
import fc from "fast-check";
import { defineAction, defineRecordAction } from "./defineAction";
import {
  localTimeArbitrary,
  moodArbitrary,
  recentDateArbitrary,
  textArbitrary,
} from "./valueArbitraries";

const listCheckIns = (data: UserData) => listAllRecords(data.checkIns);
const listFasts = (data: UserData) => listAllRecords(data.fasts);
const listSteps = (data: UserData) => listAllRecords(data.trackerSteps);
const listTrackers = (data: UserData) => Object.values(data.trackers);
const listWins = (data: UserData) => listAllRecords(data.wins);
const listFinishedSessions = (data: UserData) =>
  listAllRecords(data.focusSessions).filter(({ state }) => state === "done");

const checkInFields = fc.record({
  date: recentDateArbitrary,
  mood: moodArbitrary,
  note: fc.option(textArbitrary),
});
const winDraft = fc.record({ text: textArbitrary, date: fc.option(recentDateArbitrary) });
const sessionDraft = fc.record({
  date: recentDateArbitrary,
  startTime: localTimeArbitrary,
  minutes: fc.integer(SESSION_MINUTES_RANGE),
});
const trackerDraft = fc.record({
  type: fc.constantFrom(...trackerTypeSchema.options),
  name: textArbitrary,
  unit: fc.constantFrom("", "£", "pages"),
  target: fc.constantFrom(null, 0.01, 1, MAX_AMOUNT),
});
const stepDraft = fc.record({
  date: recentDateArbitrary,
  delta: fc.integer({ min: -5000, max: 20_000 }).map(fromHundredths),
});

/** Includes invalid durations, which the store must reject. */
const fastDraft = fc
  .tuple(recentDateArbitrary, localTimeArbitrary, fc.integer({ min: -1, max: 180 }))
  .map(([date, time, hourCount]) => ({
    startAt: toDateTime(toTimestamp(date, time)),
    endAt: toDateTime(toTimestamp(date, time) + hourCount * HOUR_MS),
  }));

export const LOG_ACTIONS = [
  defineAction("saveCheckIn", [checkInFields], saveCheckIn),
  defineRecordAction("deleteCheckIn", listCheckIns, [], ({ date }) => deleteCheckIn(date)),

  defineAction("createWin", [winDraft], saveWin),
  defineRecordAction("updateWin", listWins, [winDraft], ({ id }, draft) => saveWin(draft, id)),
  defineRecordAction("deleteWin", listWins, [], ({ id }) => winsDeleted([id])),

  defineAction("startSession", [fc.constantFrom("focus", "break")], startSession),
  defineAction("pauseSession", [], pauseSession),
  defineAction("resumeSession", [], resumeSession),
  defineAction("finishSession", [], finishSession),
  defineRecordAction("updateSession", listFinishedSessions, [sessionDraft], (session, draft) =>
    saveSession(applySessionDraft(session, draft)),
  ),
  defineRecordAction("deleteSession", listFinishedSessions, [], ({ id }) =>
    focusSessionsDeleted([id]),
  ),

  defineAction("createTracker", [trackerDraft], saveTracker),
  defineRecordAction("updateTracker", listTrackers, [trackerDraft], ({ id }, draft) =>
    saveTracker(draft, id),
  ),
  defineRecordAction("deleteTracker", listTrackers, [], ({ id }) => trackersDeleted([id])),
  defineRecordAction("addTrackerStep", listTrackers, [stepDraft], ({ id }, { delta, date }) =>
    addTrackerStep(id, delta, date),
  ),
  defineRecordAction("updateTrackerStep", listSteps, [stepDraft], updateTrackerStep),
  defineRecordAction("deleteTrackerStep", listSteps, [], ({ id }) => deleteTrackerStep(id)),

  defineAction("startFast", [], startFast),
  defineAction("endFast", [], endFast),
  defineAction("createFast", [fastDraft], saveFast),
  defineRecordAction("updateFast", listFasts, [fastDraft], ({ id }, draft) =>
    saveFast({ ...draft, id }),
  ),
  defineRecordAction("deleteFast", listFasts, [], ({ id }) => fastsDeleted([id])),
];
