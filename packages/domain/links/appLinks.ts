/** The screens that a link, an app-icon shortcut or a reminder can open, and the URL of each. */
export const APP_LINKS = {
  today: "ringlet://today",
  checkIn: "ringlet://check-in",
  focus: "ringlet://focus",
  wins: "ringlet://wins",
  recurringItems: "ringlet://keeping-up",
} as const;

export type Destination = keyof typeof APP_LINKS;

const DESTINATIONS = Object.keys(APP_LINKS) as Destination[];

/** An unknown `name` resolves to Today. */
export function parseDestination(name: string | undefined): Destination {
  return DESTINATIONS.find((destination) => destination === name) ?? "today";
}

/** Ignores case, a trailing slash, the query and the fragment. An unknown `url` resolves to Today. */
export function parseAppLink(url: string): Destination {
  const baseUrl = url.toLowerCase().replace(/\/?([?#].*)?$/, "");
  return DESTINATIONS.find((destination) => APP_LINKS[destination] === baseUrl) ?? "today";
}
