import type { Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { useTheme } from "../../../theme/ThemeScope";
import { useIsContentLocked } from "../appLock/useIsContentLocked";

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A `TextInput` in the theme's font and colours, without a frame. */
export function AppTextInput({ className = "", style, ...inputProps }: AppTextInputProps) {
  const { colors, fonts } = useTheme();
  // On iOS, an input behind the lock screen could otherwise take focus and open the keyboard.
  const isLocked = useIsContentLocked();

  return (
    <TextInput
      readOnly={isLocked}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      // iOS ignores `cursorColor`. On Android, an opaque `selectionColor` would obscure the text.
      selectionColor={Platform.select({ ios: colors.accentText })}
      className={`min-w-0 py-3 text-body text-primary ${className}`}
      style={[{ fontFamily: fonts.body }, style]}
      {...inputProps}
    />
  );
}
