import { readFileSync } from "node:fs";
import path from "node:path";
import type { WidgetSnapshot } from "@ringlet/domain/widget/widgetSnapshotSchema";
import {
  createIosWidgetRuntime,
  getNodeLabel,
  LIBRARY_DIRECTORY,
  listNodes,
  listNodeTexts,
} from "@ringlet/test/iosWidgetRuntime";
import { TODAY } from "@ringlet/test/launchOptions";
import {
  buildWidgetSnapshot,
  WIDGET_DATA,
  WIDGET_STATES,
  WIDGET_THEMES,
} from "@ringlet/test/widgetBuilders";
import { describe, expect, test } from "vitest";
import tokens from "../../theme/tokens.json";
import { createWidgetTimeline } from "./widgetTimeline";

const ENVIRONMENT = {
  widgetFamily: "systemMedium",
  colorScheme: "light",
  widgetRenderingMode: "fullColor",
};
const releaseRuntime = createIosWidgetRuntime();

function renderSnapshot(snapshot: WidgetSnapshot, environment = {}, runtime = releaseRuntime) {
  const [entry] = createWidgetTimeline(snapshot, [], TODAY);
  return runtime.renderWidget({ ...entry?.props }, { ...ENVIRONMENT, ...environment });
}

function listButtonLabels(snapshot: WidgetSnapshot) {
  return listNodes(renderSnapshot(snapshot))
    .filter(({ type }) => type === "Button")
    .map(getNodeLabel);
}

describe.each(["systemMedium", "systemLarge"])("%s", (widgetFamily) => {
  describe.each(WIDGET_THEMES)("%s, %s", (look, colorScheme) => {
    test.each(WIDGET_STATES)(
      "renders the $name state in the theme",
      ({ snapshot, expectedText }) => {
        const root = renderSnapshot({ ...snapshot, look }, { widgetFamily, colorScheme });

        expect(listNodeTexts(root)).toContain(expectedText);
        expect(root.props.modifiers).toContainEqual({
          $type: "containerBackground",
          container: "widget",
          style: { type: "color", color: tokens[look][colorScheme].background },
        });
      },
    );
  });
});

test("the source of a development build renders too", () => {
  const runtime = createIosWidgetRuntime({ isDev: true });

  expect(listNodeTexts(renderSnapshot(buildWidgetSnapshot(WIDGET_DATA), {}, runtime))).toContain(
    "Read",
  );
});

test("the placeholder renders without props", () => {
  expect(releaseRuntime.renderWidget({}, ENVIRONMENT).type).toBe("ImageView");
});

test.each(WIDGET_STATES)("the extension supports each view of the $name state", ({ snapshot }) => {
  const swiftSource = readFileSync(
    path.join(LIBRARY_DIRECTORY, "ios/Widgets/DynamicView.swift"),
    "utf8",
  );
  const viewTypes = listNodes(renderSnapshot(snapshot)).map(({ type }) => type);

  expect(viewTypes.filter((type) => !swiftSource.includes(`case "${type}":`))).toEqual([]);
});

test.each(WIDGET_STATES)(
  "the $name timeline has no value that UserDefaults rejects",
  ({ snapshot }) => {
    const timeline = createWidgetTimeline(snapshot, [], TODAY);

    expect(JSON.stringify(timeline, (_key, value) => value ?? null)).not.toContain("null");
  },
);

test("each pending item and each mood is a labelled button", () => {
  expect(listButtonLabels(buildWidgetSnapshot(WIDGET_DATA))).toEqual([
    "Read, not done. Tick off",
    "Drink water, 3 of 8. Add one",
    ...["Rough", "Low", "Okay", "Good", "Great"].map((mood) => `Check in: ${mood}`),
  ]);
});

test("a locked widget has no button", () => {
  expect(listButtonLabels(buildWidgetSnapshot(WIDGET_DATA, { isLocked: true }))).toEqual([]);
});

test("a press outside the buttons opens Today", () => {
  const root = renderSnapshot(buildWidgetSnapshot(WIDGET_DATA, { isLocked: true }));

  expect(root.props.modifiers).toContainEqual({ $type: "widgetURL", url: "ringlet://today" });
});

test("tiles are translucent on a tinted home screen", () => {
  const root = renderSnapshot(buildWidgetSnapshot(WIDGET_DATA), {
    widgetRenderingMode: "accented",
  });

  expect(listNodes(root).flatMap(({ props }) => props.modifiers)).toContainEqual(
    expect.objectContaining({ $type: "background", style: { type: "color", color: "#FFFFFF26" } }),
  );
});
