import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import { WIN_PROMPTS } from "@ringlet/ideas/winPrompts";
import type { UserData } from "@ringlet/store/userData";
import type { ScenarioContext } from "./scenarioContext";

const WIN_TEXTS = [
  "Ran all the way round the park without stopping",
  "Handed in the essay a whole day early",
  "Made Gran’s lentil soup from memory, and it tasted almost like hers",
  "Finally sorted the drawer of mystery cables",
  "Put my hand up and asked the question. Three other people had been wondering too.",
  "Played the whole song through with no mistakes",
  "Mended the puncture myself",
  "Got 71% on a past paper, up from 58%",
  "Left my phone in the kitchen all evening",
  "The basil on the windowsill is still alive",
  "Went swimming even though it was raining and the sofa looked very good",
  "Ordered lunch in Spanish and got what I asked for",
];

export function generateWins(context: ScenarioContext): Partial<UserData> {
  const { createId, pastDates, pickBoolean, pickElement, today } = context;
  const dates = [...pastDates.filter(() => pickBoolean(35)), today];
  const wins = dates.map((date, index) => ({
    id: createId(),
    date,
    // Indexing in sequence keeps a text from repeating within one screen.
    text: (pickBoolean(60) && WIN_TEXTS[index % WIN_TEXTS.length]) || pickElement(WIN_PROMPTS).name,
  }));
  return { wins: createMonthlyLog(wins) };
}
