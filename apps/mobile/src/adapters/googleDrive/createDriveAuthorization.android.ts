import { createPlayServicesAuthorization } from "./createPlayServicesAuthorization";
import { type DriveAuthorization, notConfiguredAuthorization } from "./driveAuthorization";

export function createDriveAuthorization(): DriveAuthorization {
  // Play services finds the client by package name and signing certificate, so the id is not sent.
  if (!process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID) return notConfiguredAuthorization;
  return createPlayServicesAuthorization();
}
