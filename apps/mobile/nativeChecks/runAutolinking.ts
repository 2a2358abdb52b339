import { execFileSync } from "node:child_process";
import { APP_DIRECTORY } from "./directories";

/** Returns the parsed output that Gradle or CocoaPods reads to link native code. */
export function runAutolinking(
  command: "resolve" | "react-native-config",
  platform: "ios" | "android",
) {
  const commandArguments = ["expo-modules-autolinking", command, "--json", "-p", platform];
  return JSON.parse(execFileSync("npx", commandArguments, { cwd: APP_DIRECTORY }).toString());
}
