import { BackupError } from "@ringlet/domain/backup/backupError";
import type { SecretStorage } from "@ringlet/platform/secretStorage";
import {
  AuthRequest,
  exchangeCodeAsync,
  Prompt,
  refreshAsync,
  TokenError,
  type TokenResponse,
} from "expo-auth-session";
import { DRIVE_APP_DATA_SCOPE, type DriveAuthorization } from "./driveAuthorization";
import { DRIVE_TIMING } from "./driveConfig";
import { runWithTimeout } from "./runWithTimeout";

type AuthSessionConfig = {
  clientId: string;
  endpoints: { authorizationEndpoint: string; tokenEndpoint: string };
  secretStorage: SecretStorage;
};

async function requestTokens(sendRequest: () => Promise<TokenResponse>): Promise<TokenResponse> {
  try {
    return await runWithTimeout(DRIVE_TIMING.requestTimeoutMs, sendRequest);
  } catch (error) {
    if (error instanceof TokenError && error.code === "invalid_grant") {
      throw new BackupError("unauthorized", "The grant is expired or revoked", { cause: error });
    }
    if (error instanceof TokenError || error instanceof BackupError) throw error;
    throw new BackupError("offline", "The token request got no valid response", { cause: error });
  }
}

/** Runs the authorization code flow with PKCE. Resolves to null when the user cancels. */
async function promptForTokens({ clientId, endpoints }: AuthSessionConfig) {
  // The system's authentication session captures this scheme, so Info.plist need not declare it.
  const redirectUri = `${clientId.split(".").reverse().join(".")}:/oauth2redirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: [DRIVE_APP_DATA_SCOPE],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(endpoints);
  if (result.type === "error" && result.error?.code !== "access_denied") throw result.error;
  if (result.type !== "success") return null;

  const { code } = result.params;
  const { codeVerifier } = request;
  if (!code || !codeVerifier) throw new Error("The authorization has no code or codeVerifier");
  const extraParams = { code_verifier: codeVerifier };
  return requestTokens(() =>
    exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, endpoints),
  );
}

/** The iOS sign-in. The refresh token is in the keychain, and the access token only in memory. */
export function createAuthSessionAuthorization(config: AuthSessionConfig): DriveAuthorization {
  const { clientId, endpoints, secretStorage } = config;
  // Concurrent requests share this promise, and a sign-out discards a refresh that is in flight.
  let cachedAccessToken: Promise<string> | null = null;

  async function refreshAccessToken(): Promise<string> {
    const refreshToken = await secretStorage.getSecret("driveRefreshToken");
    if (!refreshToken) throw new BackupError("unauthorized", "driveRefreshToken is not stored");
    const tokens = await requestTokens(() => refreshAsync({ clientId, refreshToken }, endpoints));
    return tokens.accessToken;
  }

  return {
    async getStatus() {
      return (await secretStorage.getSecret("driveRefreshToken")) ? "signedIn" : "signedOut";
    },
    async signIn() {
      const tokens = await promptForTokens(config);
      if (!tokens) return false;
      if (!tokens.refreshToken) throw new Error("The token response has no refresh_token");
      await secretStorage.setSecret("driveRefreshToken", tokens.refreshToken);
      cachedAccessToken = Promise.resolve(tokens.accessToken);
      return true;
    },
    // The grant is not revoked, because that would also sign out the user's other devices.
    async signOut() {
      await secretStorage.deleteSecret("driveRefreshToken");
      cachedAccessToken = null;
    },
    getAccessToken() {
      cachedAccessToken ??= refreshAccessToken().catch((error) => {
        cachedAccessToken = null;
        throw error;
      });
      return cachedAccessToken;
    },
    async invalidateAccessToken() {
      cachedAccessToken = null;
    },
  };
}
