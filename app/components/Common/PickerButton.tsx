import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { getControlStyle } from "./getControlStyle";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

interface PickerButtonProps {
  label: string;
  /** The chosen value; `placeholder` is shown without one. */
  valueText?: string;
  placeholder?: string;
  /** An icon or a thumbnail. */
  leading: ReactNode;
  isOpen?: boolean;
  hasError?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** A form control that shows a value and opens a picker. Place it in a FormField. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  leading,
  isOpen,
  hasError,
  onPress,
  onClear,
}: PickerButtonProps) {
  const theme = useTheme();
  const clearValue = valueText ? onClear : undefined;
  return (
    <View style={[getControlStyle(theme, { isFocused: isOpen, hasError }), styles.frame]}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        onPress={onPress}
        style={styles.button}
      >
        {leading}
        <AppText
          variant={valueText ? "bodyStrong" : "body"}
          color={valueText ? "text" : "placeholder"}
          style={styles.text}
        >
          {valueText ?? placeholder}
        </AppText>
        {!clearValue && <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="placeholder" />}
      </Touchable>
      {clearValue && (
        <IconButton
          icon="close-circle"
          label={`Clear ${label.toLowerCase()}`}
          color="placeholder"
          onPress={clearValue}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: "row", alignItems: "center", paddingHorizontal: 0 },
  button: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
