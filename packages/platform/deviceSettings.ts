export type DeviceLocale = {
  /** A BCP 47 tag such as `en-GB`. */
  languageTag: string;
  /** An ISO 3166-1 alpha-2 code such as `GB`. */
  regionCode: string | null;
  /** Null when the device has no preference, so that the locale decides. */
  uses24HourClock: boolean | null;
};

export type DeviceSettings = {
  getLocale(): DeviceLocale;
  /** Returns the symbol of the region's currency, such as `£` or `zł`, or null if it has none. */
  getCurrencySymbol(): string | null;
  /** Returns the system text size multiplier; 1 is the default size. */
  getFontScale(): number;
  isScreenReaderEnabled(): Promise<boolean>;
};
