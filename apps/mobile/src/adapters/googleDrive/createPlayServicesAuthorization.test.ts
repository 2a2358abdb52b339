import { GoogleSignin, type User } from "@react-native-google-signin/google-signin";
import { beforeEach, expect, test, vi } from "vitest";
import { createPlayServicesAuthorization } from "./createPlayServicesAuthorization";
import { DRIVE_APP_DATA_SCOPE } from "./driveAuthorization";

vi.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    clearCachedAccessToken: vi.fn(),
    configure: vi.fn(),
    getCurrentUser: vi.fn(),
    getTokens: vi.fn(),
    hasPlayServices: vi.fn(async () => true),
    hasPreviousSignIn: vi.fn(),
    signIn: vi.fn(),
    signOut: vi.fn(),
  },
  isErrorWithCode: (error: object) => "code" in error,
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: "PLAY_SERVICES_NOT_AVAILABLE" },
}));

const library = vi.mocked(GoogleSignin);

function buildUser(scopes: string[]): User {
  const user = { id: "1", email: "", name: null, photo: null, familyName: null, givenName: null };
  return { user, scopes, idToken: null, serverAuthCode: null };
}

function buildNativeError(code: string, message = "") {
  return Object.assign(new Error(message), { code });
}

beforeEach(() => void vi.resetAllMocks());

test("a sign-in that grants the scope resolves to true", async () => {
  library.signIn.mockResolvedValue({ type: "success", data: buildUser([DRIVE_APP_DATA_SCOPE]) });

  expect(await createPlayServicesAuthorization().signIn()).toBe(true);
});

test("a cancelled sign-in resolves to false", async () => {
  library.signIn.mockResolvedValue({ type: "cancelled", data: null });

  expect(await createPlayServicesAuthorization().signIn()).toBe(false);
});

test("a sign-in that withholds the scope fails as forbidden", async () => {
  library.signIn.mockResolvedValue({ type: "success", data: buildUser(["email"]) });
  const authorization = createPlayServicesAuthorization();

  await expect(authorization.signIn()).rejects.toMatchObject({ reason: "forbidden" });
});

test("a sign-in without Play services names that cause", async () => {
  library.hasPlayServices.mockRejectedValue(buildNativeError("PLAY_SERVICES_NOT_AVAILABLE"));
  const authorization = createPlayServicesAuthorization();

  await expect(authorization.signIn()).rejects.toMatchObject({ reason: "playServicesMissing" });
});

test.each([
  [null, "signedOut"],
  [["email"], "signedOut"],
  [["email", DRIVE_APP_DATA_SCOPE], "signedIn"],
])("with the granted scopes %j the status is %s", async (scopes, expectedStatus) => {
  library.getCurrentUser.mockReturnValue(scopes && buildUser(scopes));

  expect(await createPlayServicesAuthorization().getStatus()).toBe(expectedStatus);
});

test("a sign-out without an account does not need Play services", async () => {
  library.hasPreviousSignIn.mockReturnValue(false);

  await createPlayServicesAuthorization().signOut();

  expect(library.signOut).not.toHaveBeenCalled();
});

test.each([
  ["NetworkError", "offline"],
  ["Failed authentication recovery attempt, probably user-rejected.", "unauthorized"],
])("the getTokens rejection %j fails as %s", async (message, reason) => {
  library.getTokens.mockRejectedValue(buildNativeError("getTokens", message));
  const authorization = createPlayServicesAuthorization();

  await expect(authorization.getAccessToken()).rejects.toMatchObject({ reason });
});
