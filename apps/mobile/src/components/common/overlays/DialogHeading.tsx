import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Platform, type Text } from "react-native";
import { useIsContentLocked } from "../appLock/useIsContentLocked";
import { AppText } from "../display/AppText";

/** Takes VoiceOver's focus, which iOS moves automatically only into a native `Modal`. */
export function DialogHeading({ title }: { title: string }) {
  const isLocked = useIsContentLocked();
  const headingRef = useRef<Text>(null);
  // A mount effect can run before the native view exists, and the focus event is not queued.
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    if (Platform.OS === "ios" && hasLayout && !isLocked && headingRef.current)
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, "focus");
  }, [hasLayout, isLocked]);

  return (
    <AppText ref={headingRef} role="heading" variant="heading" onLayout={() => setHasLayout(true)}>
      {title}
    </AppText>
  );
}
