import type { TextInputProps } from "react-native";

/** Hides a passphrase, and stops the keyboard from changing it or adding it to its dictionary. */
export const PASSPHRASE_INPUT_PROPS = {
  autoCapitalize: "none",
  autoCorrect: false,
  secureTextEntry: true,
  spellCheck: false,
} satisfies TextInputProps;
