import { View } from "react-native";
import { RingMark } from "../display/RingMark";
import { useLockState } from "./useAppLock";

/**
 * Fills its parent while the lock is on and the app is not in the foreground. It is what the app
 * switcher shows, and the first frame after a resume, before the lock screen has been rendered.
 */
export function BackgroundCover() {
  const { status, isForeground } = useLockState();

  if (status !== "unlocked" || isForeground) return null;
  return (
    <View
      testID="background-cover"
      className="absolute inset-0 items-center justify-center bg-background"
    >
      <RingMark size={112} />
    </View>
  );
}
