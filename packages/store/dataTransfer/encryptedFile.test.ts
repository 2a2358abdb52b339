import { createDecipheriv, pbkdf2Sync } from "node:crypto";
import { buildHabit } from "@ringlet/test/builders";
import {
  decodeJson,
  encodeJson,
  FIXTURE_PASSPHRASE,
  openFileBytes,
  readFixture,
} from "@ringlet/test/exportFiles";
import { openTestStore } from "@ringlet/test/openTestStore";
import { describe, expect, test, vi } from "vitest";
import { UnreadableKeyError } from "./exportKey";
import { createExportBytes } from "./exportThunks";
import { removePassphrase, setPassphrase } from "./passphraseThunks";

const fixtureBytes = readFixture("version1EncryptedExport.json");
const fixture = decodeJson(fixtureBytes);

async function openStoreWithPassphrase(passphrase = FIXTURE_PASSPHRASE) {
  const { store, services } = await openTestStore({ data: { items: [buildHabit()] } });
  await store.dispatch(setPassphrase(passphrase));
  const exportDocument = async () => decodeJson((await store.dispatch(createExportBytes())).bytes);
  return { store, secretStorage: services.secretStorage, exportDocument };
}

test("an export has the header in docs/data-format.md", async () => {
  const { exportDocument } = await openStoreWithPassphrase();

  expect(await exportDocument()).toEqual({
    format: "ringlet-encrypted",
    version: 1,
    kdf: "PBKDF2-SHA256",
    iterations: 310_000,
    cipher: "AES-256-GCM",
    salt: expect.stringMatching(/^[\w+/]{22}==$/),
    payload: expect.any(String),
  });
});

test("an export decrypts with node:crypto as docs/data-format.md describes", async () => {
  const passphrase = "cafe\u0301 au lait";
  const file = await (await openStoreWithPassphrase(passphrase)).exportDocument();

  const salt = Buffer.from(file.salt, "base64");
  const payload = Buffer.from(file.payload, "base64");
  const key = pbkdf2Sync(passphrase.normalize("NFC"), salt, 310_000, 32, "sha256");
  const decipher = createDecipheriv("aes-256-gcm", key, payload.subarray(0, 12));
  decipher.setAuthTag(payload.subarray(-16));
  const plaintext = Buffer.concat([decipher.update(payload.subarray(12, -16)), decipher.final()]);

  expect(JSON.parse(plaintext.toString()).data.habits).toEqual([buildHabit()]);
});

test("each export has a new nonce", async () => {
  const { exportDocument } = await openStoreWithPassphrase();

  expect((await exportDocument()).payload).not.toBe((await exportDocument()).payload);
});

test("after a change of passphrase, an export opens with the new one", async () => {
  const { store, exportDocument } = await openStoreWithPassphrase();

  await store.dispatch(setPassphrase("another passphrase"));

  const file = await openFileBytes(encodeJson(await exportDocument()), "another passphrase");
  expect(file.data.items).toHaveProperty("habit-1");
});

test("after the passphrase is removed, an export is plain", async () => {
  const { store, exportDocument } = await openStoreWithPassphrase();

  await store.dispatch(removePassphrase());

  expect((await exportDocument()).format).toBe("ringlet");
});

test("a wrong passphrase is rejected", async () => {
  await expect(openFileBytes(fixtureBytes, "wrong")).rejects.toMatchObject({
    issue: "cannotDecrypt",
  });
});

test.each([
  ["payload", `${fixture.payload.slice(0, 100)}AAAA${fixture.payload.slice(104)}`],
  ["payload", fixture.payload.slice(0, -1)],
  ["payload", ""],
  ["salt", Buffer.alloc(16).toString("base64")],
  ["iterations", 2_000_000_000],
  ["cipher", "none"],
])("a file with an altered %s is rejected (case %#)", async (field, value) => {
  const bytes = encodeJson({ ...fixture, [field]: value });

  await expect(openFileBytes(bytes)).rejects.toMatchObject({ issue: "cannotDecrypt" });
});

describe("no export is created", () => {
  test("when the read of the key rejects", async () => {
    const { secretStorage, exportDocument } = await openStoreWithPassphrase();
    vi.spyOn(secretStorage, "getSecret").mockRejectedValue(new Error("getSecret failed"));

    await expect(exportDocument()).rejects.toThrow(UnreadableKeyError);
  });

  test.each([
    ["malformed", "{}"],
    ["lost", null],
  ])("when the key is %s", async (_description, secret) => {
    const { secretStorage, exportDocument } = await openStoreWithPassphrase();
    vi.spyOn(secretStorage, "getSecret").mockResolvedValue(secret);

    await expect(exportDocument()).rejects.toThrow(UnreadableKeyError);
  });
});
