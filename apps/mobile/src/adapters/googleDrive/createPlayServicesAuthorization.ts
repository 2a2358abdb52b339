import {
  GoogleSignin,
  isErrorWithCode,
  statusCodes,
} from "@react-native-google-signin/google-signin";
import { BackupError } from "@ringlet/domain/backup/backupError";
import { createSerialQueue } from "@ringlet/store/serialQueue";
import { DRIVE_APP_DATA_SCOPE, type DriveAuthorization } from "./driveAuthorization";

/** `CommonStatusCodes.NETWORK_ERROR`, which the library does not export. */
const NETWORK_ERROR_CODE = "7";

function throwSignInError(error: unknown): never {
  const code = isErrorWithCode(error) ? error.code : null;
  const message = `Sign-in failed with code ${code}`;
  if (code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE) {
    throw new BackupError("playServicesMissing", message, { cause: error });
  }
  if (code === NETWORK_ERROR_CODE) throw new BackupError("offline", message, { cause: error });
  throw error;
}

// Every rejection of `getTokens` has the same code, so only the message identifies a network error.
function throwTokenError(error: unknown): never {
  const isOffline = isErrorWithCode(error) && /network/i.test(error.message);
  throw new BackupError(isOffline ? "offline" : "unauthorized", "getTokens failed", {
    cause: error,
  });
}

/** The Android sign-in. Google Play services holds the account and caches the access token. */
export function createPlayServicesAuthorization(): DriveAuthorization {
  GoogleSignin.configure({ scopes: [DRIVE_APP_DATA_SCOPE] });
  // The native module rejects a pending token call when a second one starts.
  const enqueueTask = createSerialQueue();

  async function signOut() {
    if (GoogleSignin.hasPreviousSignIn()) await GoogleSignin.signOut();
  }

  return {
    async getStatus() {
      const scopes = GoogleSignin.getCurrentUser()?.scopes;
      return scopes?.includes(DRIVE_APP_DATA_SCOPE) ? "signedIn" : "signedOut";
    },
    async signIn() {
      await GoogleSignin.hasPlayServices().catch(throwSignInError);
      // Otherwise a previous account whose grant was revoked is reused without a prompt.
      await signOut();
      const response = await GoogleSignin.signIn().catch(throwSignInError);
      if (response.type === "cancelled") return false;
      if (response.data.scopes.includes(DRIVE_APP_DATA_SCOPE)) return true;
      await signOut();
      throw new BackupError("forbidden", `The scope ${DRIVE_APP_DATA_SCOPE} was not granted`);
    },
    signOut,
    async getAccessToken() {
      const { accessToken } = await enqueueTask(GoogleSignin.getTokens).catch(throwTokenError);
      return accessToken;
    },
    async invalidateAccessToken(accessToken) {
      await enqueueTask(() => GoogleSignin.clearCachedAccessToken(accessToken));
    },
  };
}
