import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useTheme } from "../../../theme/ThemeScope";

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A `TextInput` in the theme's font and colours, without a frame. */
export function AppTextInput({ className = "", style, ...inputProps }: AppTextInputProps) {
  const { colors, fonts } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      className={`min-w-0 py-3 text-body text-primary ${className}`}
      style={[{ fontFamily: fonts.body }, style]}
      {...inputProps}
    />
  );
}
