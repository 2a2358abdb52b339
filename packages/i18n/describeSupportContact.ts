import type {
  ContactChannel,
  OpeningHours,
  SupportContact,
} from "@ringlet/domain/support/supportContactSchema";
import type { SupportRegion } from "@ringlet/domain/support/supportContacts";
import type { Formatters } from "./formatters";
import { i18n } from "./i18n";
import { joinDetails } from "./joinDetails";

const t = i18n.getFixedT(null, "support");

/** "United Kingdom", or "Somewhere else" for null. */
export function describeSupportRegion(region: SupportRegion | null): string {
  return region ? t(`region.names.${region}`) : t("region.other");
}

/** "For young people · Ages 5 to 25 · Open day and night". */
export function describeSupportContact(
  { kind, ages, hours }: SupportContact,
  formatters: Formatters,
): string {
  return joinDetails(
    t(`kinds.${kind}`),
    ages && t(ages.min === undefined ? "ages.upTo" : "ages.range", ages),
    hours && describeOpeningHours(hours, formatters),
  );
}

/** "Call 190 · Police", "Text VOICE to 20121". */
export function describeContactChannel(channel: ContactChannel): string {
  const { type, address, keyword, service, area } = channel;
  return joinDetails(
    keyword ? t("channels.smsKeyword", { address, keyword }) : t(`channels.${type}`, { address }),
    service && t(`services.${service}`),
    area,
  );
}

function describeOpeningHours(hours: OpeningHours, { formatTime }: Formatters): string {
  if (!("opensAt" in hours)) return t(`hours.${hours.type}`);
  return t(`hours.${hours.type}`, {
    opensAt: formatTime(hours.opensAt),
    closesAt: formatTime(hours.closesAt),
  });
}
