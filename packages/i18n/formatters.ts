import { addDays, type LocalDate, type LocalTime } from "@ringlet/domain/dates/localDate";

const DATE_STYLES = {
  full: { day: "numeric", month: "long", year: "numeric" },
  weekdayDayMonth: { weekday: "long", day: "numeric", month: "long" },
  dayMonth: { day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  month: { month: "long" },
  monthShort: { month: "short" },
  monthYear: { month: "long", year: "numeric" },
  year: { year: "numeric" },
  weekday: { weekday: "long" },
  weekdayShort: { weekday: "short" },
  weekdayNarrow: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type LocaleOptions = { languageTag: string; uses24HourClock: boolean | null };

const REFERENCE_MONDAY = "2024-01-01";

export type Formatters = ReturnType<typeof createFormatters>;

const formattersCache = new Map<string, Formatters>();

/** Cached, because constructing an `Intl` formatter takes milliseconds on a phone. */
export function getFormatters(locale: LocaleOptions): Formatters {
  const cacheKey = `${locale.languageTag}/${locale.uses24HourClock}`;
  const formatters = formattersCache.get(cacheKey) ?? createFormatters(locale);
  formattersCache.set(cacheKey, formatters);
  return formatters;
}

function createFormatters({ languageTag, uses24HourClock }: LocaleOptions) {
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const fixedPointFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  // The values are already local, so they are formatted in UTC. Periods are Gregorian in every locale.
  function formatUtc(
    isoText: string,
    styleName: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const format =
      dateFormats.get(styleName) ??
      new Intl.DateTimeFormat(languageTag, { ...options, calendar: "gregory", timeZone: "UTC" });
    dateFormats.set(styleName, format);
    return format.format(Date.parse(isoText));
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    return formatUtc(date, style, DATE_STYLES[style]);
  }

  /** Includes the year only when it differs from the year of `today`. */
  function formatShortDate(date: LocalDate, today: LocalDate): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "dayMonthYear");
  }

  function formatWeekday(
    weekdayIndex: number,
    style: "weekday" | "weekdayShort" | "weekdayNarrow",
  ): string {
    return formatDate(addDays(REFERENCE_MONDAY, weekdayIndex), style);
  }

  function formatTime(time: LocalTime): string {
    const options: Intl.DateTimeFormatOptions = { hour: "numeric", minute: "2-digit" };
    if (uses24HourClock !== null) options.hourCycle = uses24HourClock ? "h23" : "h12";
    // Hermes on Android implements h23 with the pattern letter `k`, which counts from 1 to 24.
    return formatUtc(`${REFERENCE_MONDAY}T${time}:00Z`, "time", options).replace(/^24/, "00");
  }

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  /** "12" or "12.50", without a currency symbol. */
  function formatMoney(value: number): string {
    return (Number.isInteger(value) ? numberFormat : fixedPointFormat).format(value);
  }

  return { formatDate, formatShortDate, formatWeekday, formatTime, formatNumber, formatMoney };
}
