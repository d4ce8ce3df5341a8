import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { RADII, TOUCH_TARGETS } from "../../constants/layout";
import type { ColorName } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ButtonProps {
  label: string;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibleLabel?: string;
  variant?: "filled" | "outlined" | "neutral" | "danger" | "dangerOutlined";
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const VARIANT_COLORS = {
  filled: { background: "primary", border: "primary", content: "onFill" },
  outlined: { background: "card", border: "primary", content: "primaryText" },
  neutral: { background: "card", border: "border", content: "text" },
  danger: { background: "danger", border: "danger", content: "onFill" },
  dangerOutlined: { background: "card", border: "danger", content: "dangerText" },
  disabled: { background: "control", border: "divider", content: "textSecondary" },
} satisfies Record<string, Record<string, ColorName>>;

export function Button({
  label,
  accessibleLabel,
  variant = "filled",
  icon,
  isDisabled,
  isBusy,
  style,
  onPress,
}: ButtonProps) {
  const { colors, borderWidth } = useTheme();
  const { background, border, content } = VARIANT_COLORS[isDisabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={accessibleLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      haptic={variant === "filled" ? "medium" : "light"}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border], borderWidth },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[content]} /> : icon && <Icon name={icon} color={content} />}
      <AppText variant="button" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGETS.field,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  disabled: { borderStyle: "dashed" },
  label: { flexShrink: 1 },
});
