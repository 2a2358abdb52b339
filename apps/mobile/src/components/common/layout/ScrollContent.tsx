import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { SPACED_CONTENT_STYLE } from "./contentPadding";

/** The scrolling body of a `Screen`. A body that has inputs is an `EditorContent`. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SPACED_CONTENT_STYLE}>
      {children}
    </ScrollView>
  );
}
