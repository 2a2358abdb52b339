import { buildHabit } from "@ringlet/test/builders";
import { buildGoal } from "@ringlet/test/goalBuilders";
import { advanceTime, pressControl } from "@ringlet/test/interactions";
import { listRenderedElements } from "@ringlet/test/listRenderedElements";
import { renderApp } from "@ringlet/test/renderApp";
import { ListRow } from "../common/lists/ListRow";
import { Snackbar } from "../common/overlays/Snackbar";
import { DaySummaryCard } from "./DaySummaryCard";

/** Returns the title of the row that contains `element`, or the name of its region. */
function getRegionName(element) {
  if (element.type === ListRow) return element.props.title;
  if (element.type === DaySummaryCard) return "summary";
  if (element.type === Snackbar) return "snackbar";
  return element.parent ? getRegionName(element.parent) : "other";
}

test.each([
  [1, ["Habit 3", "summary", "snackbar"]],
  [8, ["Habit 3", "snackbar"]],
])("with perDay %i, an increment renders only %j", async (perDay, expectedRegions) => {
  const habits = Array.from({ length: 10 }, (_, order) =>
    buildHabit({ id: `habit-${order}`, name: `Habit ${order}`, order, perDay, target: 7 * perDay }),
  );
  await renderApp({ data: { items: [...habits, buildGoal({ dueDate: "2027-10-14" })] } });
  await advanceTime(1000);

  const renderedElements = await listRenderedElements(() => pressControl("checkbox", /^Habit 3/));

  expect(new Set(renderedElements.map(getRegionName))).toEqual(new Set(expectedRegions));
});
