import { describe, expect, test } from "vitest";
import { type ContactChannel, supportContactSchema } from "./supportContactSchema";
import {
  findSupportRegion,
  getChannelUrl,
  listSupportContacts,
  SUPPORT_REGIONS,
} from "./supportContacts";

describe.each(SUPPORT_REGIONS)("the contacts of %s", (region) => {
  const contacts = listSupportContacts(region);
  const kinds = contacts.map(({ kind }) => kind);

  test("match the schema", () => {
    expect(supportContactSchema.array().parse(contacts)).toEqual(contacts);
  });

  test("start with an emergency number and a crisis line", () => {
    expect(kinds.slice(0, 2)).toEqual(["emergency", "crisis"]);
  });

  test("have distinct kinds", () => {
    expect(new Set(kinds).size).toBe(kinds.length);
  });
});

test.each(["KE", "419", "", null])("the region code %j has no bundled contacts", (regionCode) => {
  expect(findSupportRegion(regionCode)).toBeNull();
});

test.each(["GB", null] as const)("the contacts of region %s end with the directory", (region) => {
  expect(listSupportContacts(region).at(-1)?.kind).toBe("directory");
});

test.each<[ContactChannel, string]>([
  [{ type: "call", address: "000" }, "tel:000"],
  [{ type: "call", address: "0800-0113" }, "tel:08000113"],
  [{ type: "sms", address: "0477 13 11 14" }, "sms:0477131114"],
  [{ type: "sms", address: "20121", keyword: "VOICE" }, "sms:20121?&body=VOICE"],
  [{ type: "whatsApp", address: "+65 9151 1767" }, "https://wa.me/6591511767"],
  [{ type: "website", address: "podefalar.org.br" }, "https://podefalar.org.br"],
])("the URL of %j is %s", (channel, expectedUrl) => {
  expect(getChannelUrl(channel)).toBe(expectedUrl);
});
