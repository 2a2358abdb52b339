import { createContext, type ReactNode } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { type AnimatedRef, useAnimatedRef } from "react-native-reanimated";
import { CARET_CLEARANCE, CONTENT_PADDING } from "./contentPadding";

/** Lets a `SortableList` scroll the page while a row is dragged. */
export const ScrollRefContext = createContext<AnimatedRef<KeyboardAwareScrollViewRef> | undefined>(
  undefined,
);

/** The scrolling body of a `Screen`. It spaces its children and keeps a focused field visible. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_PADDING}
    >
      <ScrollRefContext value={scrollRef}>
        <View className="gap-3">{children}</View>
      </ScrollRefContext>
    </KeyboardAwareScrollView>
  );
}
