import type { CheckIn, Mood } from "@ringlet/domain/checkIns/checkInSchema";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import type { UserData } from "@ringlet/store/userData";
import type { ScenarioContext } from "./scenarioContext";

const WEIGHTED_MOODS: Mood[] = [1, 2, 2, 3, 3, 3, 3, 4, 4, 4, 4, 4, 5, 5, 5];

const NOTES_BY_MOOD: Record<Mood, string[]> = {
  1: [
    "Everything went wrong at once. Early night.",
    "Fell out with Sam and I feel awful about it.",
  ],
  2: [
    "Slept badly and couldn’t concentrate.",
    "Missed the bus, then it rained. Tea helped a bit.",
    "Worried about next week.",
  ],
  3: [
    "An ordinary day. Soup for dinner.",
    "Slow morning, better afternoon.",
    "Lots of small jobs, and none of them exciting.",
  ],
  4: [
    "Walked home the long way, by the river.",
    "Gran rang and we talked for an hour.",
    "The hard chapter finally made sense. Explaining it out loud is what did it, so I’ll try that again.",
  ],
  5: [
    "Laughed until my face hurt.",
    "Picnic with everyone. Stayed until dark.",
    "Good news at last!",
  ],
};

/** Today has no check-in, so that the preview opens on the question. */
export function generateCheckIns({
  pastDates,
  createId,
  pickBoolean,
  pickElement,
}: ScenarioContext): Partial<UserData> {
  const checkIns = pastDates
    .filter(() => pickBoolean(70))
    .map((date): CheckIn => {
      const mood = pickElement(WEIGHTED_MOODS);
      const note = pickBoolean(45) ? pickElement(NOTES_BY_MOOD[mood]) : null;
      return { id: createId(), date, mood, note };
    });
  return { checkIns: createMonthlyLog(checkIns) };
}
