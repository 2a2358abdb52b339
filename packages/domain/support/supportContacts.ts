import contactsByRegion from "./contactsByRegion.json";
import type { ContactChannel, SupportContact } from "./supportContactSchema";

/** An ISO 3166-1 alpha-2 code that has bundled contacts. */
export type SupportRegion = keyof typeof contactsByRegion;

// supportContacts.test.ts validates the file against its schema, so a launch does not have to.
const CONTACTS_BY_REGION = contactsByRegion as Record<SupportRegion, SupportContact[]>;

export const SUPPORT_REGIONS = Object.keys(CONTACTS_BY_REGION) as SupportRegion[];

const WORLDWIDE_DIRECTORY: SupportContact = {
  kind: "directory",
  name: "Find A Helpline",
  channels: [{ type: "website", address: "findahelpline.com" }],
};

/** Returns null when `regionCode` has no bundled contacts. */
export function findSupportRegion(regionCode: string | null): SupportRegion | null {
  return SUPPORT_REGIONS.find((region) => region === regionCode) ?? null;
}

/** Returns the contacts of `region`, if any, followed by the worldwide directory. */
export function listSupportContacts(region: SupportRegion | null): SupportContact[] {
  return region ? [...CONTACTS_BY_REGION[region], WORLDWIDE_DIRECTORY] : [WORLDWIDE_DIRECTORY];
}

export function getChannelUrl({ type, address, keyword }: ContactChannel): string {
  const digits = address.replace(/\D/g, "");
  switch (type) {
    case "call":
      return `tel:${digits}`;
    case "sms":
      // Android expects "?" before the body parameter and iOS expects "&".
      return keyword ? `sms:${digits}?&body=${encodeURIComponent(keyword)}` : `sms:${digits}`;
    case "whatsApp":
      return `https://wa.me/${digits}`;
    case "website":
      return `https://${address}`;
  }
}
