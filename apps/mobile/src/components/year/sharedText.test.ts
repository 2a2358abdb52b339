import { sumSummaries } from "@ringlet/domain/year/periodSummary";
import { describePeriodSummary } from "@ringlet/i18n/describePeriodSummary";
import { getFormatters } from "@ringlet/i18n/formatters";
import type { AppStore } from "@ringlet/store/openStore";
import { selectYearMonthSummaries } from "@ringlet/store/year/yearSelectors";
import { buildActivityData, createActiveDaysArbitrary } from "@ringlet/test/activityBuilders";
import { buildUserData, type UserDataOverrides } from "@ringlet/test/builders";
import { openTestStore } from "@ringlet/test/openTestStore";
import fc from "fast-check";
import { expect, test } from "vitest";

const formatters = getFormatters({ languageTag: "en-GB", uses24HourClock: true });

// The delimiters keep a generated string such as "win" or "1" from matching the app's own words.
const activeDaysArbitrary = createActiveDaysArbitrary(
  fc
    .oneof(fc.string({ unit: "binary", maxLength: 12 }), fc.constantFrom("{{count}}", "$t(x)"))
    .map((text) => `[${text}]`),
);

function getSharedText(store: AppStore, data: UserDataOverrides): string {
  const state = { ...store.getState(), data: buildUserData(data) };
  const summary = sumSummaries(selectYearMonthSummaries(state, "2027-01-01"));
  return describePeriodSummary("2027", summary, formatters);
}

test("the shared text contains no user-entered string", async () => {
  const { store } = await openTestStore();

  fc.assert(
    fc.property(activeDaysArbitrary, (days) => {
      const sharedText = getSharedText(store, buildActivityData(days));

      expect(days.filter(({ text }) => sharedText.includes(text))).toEqual([]);
    }),
  );
});

test("the shared text is the same whatever the user typed", async () => {
  const { store } = await openTestStore();

  fc.assert(
    fc.property(activeDaysArbitrary, (days) => {
      const renamedDays = days.map(({ date }) => ({ date, text: "Renamed" }));

      expect(getSharedText(store, buildActivityData(days))).toBe(
        getSharedText(store, buildActivityData(renamedDays)),
      );
    }),
  );
});
