import { createContext, type ReactNode } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { type AnimatedRef, useAnimatedRef } from "react-native-reanimated";
import { SPACED_CONTENT_STYLE } from "./contentPadding";

/** The distance kept between the caret and the keyboard: a footer and a field's error text. */
const CARET_CLEARANCE = 132;

/** Lets a `SortableList` scroll the page while a row is dragged. */
export const ScrollRefContext = createContext<AnimatedRef<KeyboardAwareScrollViewRef> | undefined>(
  undefined,
);

/** The scrolling body of a `Screen` with inputs or a `SortableList`. It keeps the caret visible. */
export function EditorContent({ children }: { children: ReactNode }) {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SPACED_CONTENT_STYLE}
    >
      <ScrollRefContext value={scrollRef}>{children}</ScrollRefContext>
    </KeyboardAwareScrollView>
  );
}
