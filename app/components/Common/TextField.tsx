import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "../../contexts/ThemeContext";
import { formatNumber } from "../../utils/formatText";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { FormField, type FormFieldProps } from "./FormField";
import { getControlStyle } from "./getControlStyle";

export interface TextFieldProps
  extends Omit<FormFieldProps, "children">, Omit<AppTextInputProps, "style" | "onFocus"> {
  /** Shows a character count. Longer text is kept, so that a paste loses nothing; the form's schema rejects it. */
  characterLimit?: number;
}

export function TextField({
  label,
  annotation,
  hint,
  error,
  characterLimit,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.length ?? 0;
  const countText =
    characterLimit && length > 0 ? `${formatNumber(length)} / ${formatNumber(characterLimit)}` : null;
  return (
    <FormField label={label} annotation={countText ?? annotation} hint={hint} error={error}>
      <AppTextInput
        aria-label={label}
        // A multiline input that grows instead of scrolling lets the page keep the caret above the keyboard.
        scrollEnabled={!inputProps.multiline}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          getControlStyle(theme, { isFocused, hasError: Boolean(error) }),
          inputProps.multiline && styles.multiline,
        ]}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 108, paddingTop: 14, paddingBottom: 14, textAlignVertical: "top" },
});
