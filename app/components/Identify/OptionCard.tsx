import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADII } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { Icon } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";

interface OptionCardProps {
  role: "radio" | "checkbox";
  label: string;
  hint?: string;
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress(): void;
}

/** An answer that gains a ring and a check mark when selected. */
export function OptionCard({ role, label, hint, isSelected, style, children, onPress }: OptionCardProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      haptic="light"
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      {children}
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon name="checkmark" size={18} color="onFill" />
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors, tones, elevation }: Theme) =>
  StyleSheet.create({
    card: {
      padding: 4,
      borderRadius: RADII.card,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.card,
      ...elevation,
    },
    selectedCard: { borderColor: colors.primary, backgroundColor: tones.primary.background },
    checkMark: {
      position: "absolute",
      top: -8,
      right: -7,
      width: 28,
      height: 28,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.round,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.primary,
    },
  });
