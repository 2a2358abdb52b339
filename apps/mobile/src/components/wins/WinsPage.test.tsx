import { createMonthlyLog, listAllRecords } from "@ringlet/domain/records/monthlyLog";
import type { Win } from "@ringlet/domain/wins/winSchema";
import {
  enterText,
  fireEventAsync,
  openSection,
  pickDateTime,
  pressButton,
  pressButtonTwice,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const TEXT_LABEL = "What went well?";
const STORED_WIN: Win = { id: "win-1", date: "2027-10-12", text: "Mended the bike" };

const getTextField = () => screen.getByLabelText(TEXT_LABEL);

async function openWins(wins: Win[] = []) {
  const app = await renderApp({ data: { wins: createMonthlyLog(wins) } });
  await openSection("Wins");
  return { readStoredWins: async () => listAllRecords((await app.readStoredData()).wins) };
}

async function addWin(text: string) {
  await enterText(TEXT_LABEL, text);
  await pressButton("Add win");
}

test("a win is listed exactly as typed, with today's date", async () => {
  const text = "🎉 <b>{{count}}</b> $t(x) שלום";
  await openWins();

  await addWin(text);

  expect(screen.getByRole("button", { name: `${text}, 14 October 2027` })).toBeOnTheScreen();
});

test("consecutive wins are counted on Home", async () => {
  await openWins();

  await addWin("Rested");
  await addWin("Spoke up");
  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Wins, 2 this month" })).toBeOnTheScreen();
});

test("a double tap saves one win", async () => {
  const { readStoredWins } = await openWins();
  await enterText(TEXT_LABEL, "Rested");

  await pressButtonTwice("Add win");

  expect(await readStoredWins()).toHaveLength(1);
});

test("a win can be dated in the past", async () => {
  const { readStoredWins } = await openWins();

  await enterText(TEXT_LABEL, "Rested");
  await pickDateTime("When", "2027-09-30T12:00");
  await pressButton("Add win");

  expect(await readStoredWins()).toMatchObject([{ date: "2027-09-30" }]);
});

test("a future date is rejected", async () => {
  await openWins();

  await enterText(TEXT_LABEL, "Rested");
  await pickDateTime("When", "2027-10-15T12:00");
  await pressButton("Add win");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose today or an earlier day.");
});

test.each([
  ["blank", "   ", "A win can’t be empty."],
  ["over-long", "a".repeat(501), "A win can be up to 500 characters."],
])("%s text is rejected and stays typed", async (_name, text, expectedMessage) => {
  await openWins();

  await addWin(text);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(getTextField()).toHaveProp("value", text);
});

test.each([
  [500, "500 of 500 characters"],
  [502, "2 characters too many"],
])("the counter shows %i emoji as %s", async (emojiCount, expectedCounter) => {
  await openWins();

  await enterText(TEXT_LABEL, "🎉".repeat(emojiCount));

  expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
});

test("an idea is appended to the typed text", async () => {
  await openWins();
  await enterText(TEXT_LABEL, "Rested");
  const [chip] = screen.getAllByRole("button", { name: /^Use idea/ });
  const prompt = chip.props.accessibilityLabel.replace("Use idea: ", "");

  await fireEventAsync(chip, "press");

  expect(getTextField()).toHaveProp("value", `Rested\n${prompt}`);
});

test("leaving with typed text asks first", async () => {
  await openWins();
  await enterText(TEXT_LABEL, "Rested");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(getTextField()).toHaveDisplayValue("Rested");
});

test("typed text stays while another win is deleted", async () => {
  await openWins([STORED_WIN]);
  await enterText(TEXT_LABEL, "Rested");

  await pressButton(/^Mended the bike/);
  await pressButton("Delete");

  expect(getTextField()).toHaveDisplayValue("Rested");
});

test("an edit replaces the stored win", async () => {
  const { readStoredWins } = await openWins([STORED_WIN]);
  await pressButton(/^Mended the bike/);

  await enterText(TEXT_LABEL, "Mended both bikes");
  await pressButton("Save");

  expect(await readStoredWins()).toEqual([{ ...STORED_WIN, text: "Mended both bikes" }]);
});

test("Undo restores a deleted win", async () => {
  const { readStoredWins } = await openWins([STORED_WIN]);
  await pressButton(/^Mended the bike/);
  await pressButton("Delete");
  expect(await readStoredWins()).toEqual([]);

  await pressButton("Undo");

  expect(await readStoredWins()).toEqual([STORED_WIN]);
});
