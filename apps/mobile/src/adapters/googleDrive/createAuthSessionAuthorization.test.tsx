import { createHash } from "node:crypto";
import { createMemorySecretStorage } from "@ringlet/dev/fakes/createMemorySecretStorage";
import { AuthRequest } from "expo-auth-session";
import { createAuthSessionAuthorization } from "./createAuthSessionAuthorization";
import { DRIVE_TIMING } from "./driveConfig";

// expo-auth-session runs unmodified, except for its native cryptography, its browser and `fetch`.
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest("base64"),
  };
});

const TOKENS = { access_token: "access-1", refresh_token: "refresh-1" };

function createSubject(redirectQuery = "code=code-1") {
  const authorizationQueries: Record<string, string>[] = [];
  const tokenRequests: Record<string, string>[] = [];
  const readTokenResponse = jest.fn(async (): Promise<object> => TOKENS);
  const secretStorage = createMemorySecretStorage();

  jest.spyOn(AuthRequest.prototype, "promptAsync").mockImplementation(async function (
    this: AuthRequest,
    endpoints,
  ) {
    const { searchParams } = new URL(await this.makeAuthUrlAsync(endpoints));
    authorizationQueries.push(Object.fromEntries(searchParams));
    return this.parseReturnUrl(`${this.redirectUri}?state=${this.state}&${redirectQuery}`);
  });
  globalThis.fetch = jest.fn().mockImplementation(async (_url, { body }) => {
    tokenRequests.push(Object.fromEntries(new URLSearchParams(body)));
    return { headers: new Map(), json: readTokenResponse };
  });

  const authorization = createAuthSessionAuthorization({
    clientId: "123.apps.example",
    endpoints: { authorizationEndpoint: "mock:/authorize", tokenEndpoint: "mock:/token" },
    secretStorage,
  });
  return { authorization, authorizationQueries, tokenRequests, readTokenResponse, secretStorage };
}

async function createSignedInSubject() {
  const subject = createSubject();
  await subject.secretStorage.setSecret("driveRefreshToken", "refresh-1");
  return subject;
}

test("a sign-in requests only the drive.appdata scope, for the reversed client id", async () => {
  const { authorization, authorizationQueries } = createSubject();

  await authorization.signIn();

  expect(authorizationQueries).toMatchObject([
    {
      scope: "https://www.googleapis.com/auth/drive.appdata",
      redirect_uri: "example.apps.123:/oauth2redirect",
    },
  ]);
});

test("the code is exchanged with the verifier of the PKCE challenge", async () => {
  const { authorization, authorizationQueries, tokenRequests } = createSubject();

  await authorization.signIn();

  const verifierHash = createHash("sha256").update(String(tokenRequests[0]?.code_verifier));
  expect(authorizationQueries[0]?.code_challenge).toBe(verifierHash.digest("base64url"));
});

test("a sign-in stores the refresh token", async () => {
  const { authorization, secretStorage } = createSubject();

  await authorization.signIn();

  expect(await secretStorage.getSecret("driveRefreshToken")).toBe("refresh-1");
});

test("denied consent counts as a cancellation", async () => {
  const { authorization } = createSubject("error=access_denied");

  expect(await authorization.signIn()).toBe(false);
  expect(await authorization.getStatus()).toBe("signedOut");
});

test("concurrent requests share one refresh", async () => {
  const { authorization, tokenRequests } = await createSignedInSubject();

  await Promise.all([authorization.getAccessToken(), authorization.getAccessToken()]);

  expect(tokenRequests).toEqual([
    { grant_type: "refresh_token", client_id: "123.apps.example", refresh_token: "refresh-1" },
  ]);
});

test("an invalidated access token is replaced", async () => {
  const { authorization, readTokenResponse } = await createSignedInSubject();
  await authorization.invalidateAccessToken(await authorization.getAccessToken());
  readTokenResponse.mockResolvedValue({ access_token: "access-2" });

  expect(await authorization.getAccessToken()).toBe("access-2");
});

test("a revoked refresh token fails as unauthorized", async () => {
  const { authorization, readTokenResponse } = await createSignedInSubject();
  readTokenResponse.mockResolvedValue({ error: "invalid_grant" });

  await expect(authorization.getAccessToken()).rejects.toMatchObject({ reason: "unauthorized" });
});

test("a refresh that failed offline is not cached", async () => {
  const { authorization, readTokenResponse } = await createSignedInSubject();
  readTokenResponse.mockRejectedValueOnce(new Error("fetch failed"));

  await expect(authorization.getAccessToken()).rejects.toMatchObject({ reason: "offline" });
  expect(await authorization.getAccessToken()).toBe("access-1");
});

test("a refresh that hangs fails as timeout", async () => {
  const { authorization, readTokenResponse } = await createSignedInSubject();
  readTokenResponse.mockReturnValue(new Promise(() => {}));

  const rejection = authorization.getAccessToken().catch((error) => error);
  await jest.advanceTimersByTimeAsync(DRIVE_TIMING.requestTimeoutMs);

  expect(await rejection).toMatchObject({ reason: "timeout" });
});

test("a sign-out discards both tokens without a request", async () => {
  const { authorization, tokenRequests } = await createSignedInSubject();
  await authorization.getAccessToken();

  await authorization.signOut();

  await expect(authorization.getAccessToken()).rejects.toMatchObject({ reason: "unauthorized" });
  expect(tokenRequests).toHaveLength(1);
});
