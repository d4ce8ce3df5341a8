import type { Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MAX_TEXT_SCALE } from "../../constants/layout";
import type { TextVariant } from "../../constants/typography";
import { useTheme } from "../../contexts/ThemeContext";

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** An unframed text input in the theme's font and colours. */
export function AppTextInput({ variant = "body", style, ...inputProps }: AppTextInputProps) {
  const { typography, colors, textScale } = useTheme();
  // lineHeight is omitted because it misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, outlineWidth: 0, outlineStyle: "solid" },
});
