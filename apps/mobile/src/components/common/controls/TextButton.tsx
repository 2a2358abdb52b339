import { Pressable } from "react-native";
import { AppText } from "../display/AppText";
import type { Action } from "./Button";

export function TextButton({ label, onPress }: Action) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 max-w-full justify-center active:opacity-70"
    >
      <AppText variant="control" tone="accentText">
        {label}
      </AppText>
    </Pressable>
  );
}
