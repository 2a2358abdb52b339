import { secretStorage } from "../secretStorage";
import { createAuthSessionAuthorization } from "./createAuthSessionAuthorization";
import { type DriveAuthorization, notConfiguredAuthorization } from "./driveAuthorization";

const endpoints = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

/** For iOS. Android has its own file, because its library throws on import where it is not linked. */
export function createDriveAuthorization(): DriveAuthorization {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!clientId) return notConfiguredAuthorization;
  return createAuthSessionAuthorization({ clientId, endpoints, secretStorage });
}
