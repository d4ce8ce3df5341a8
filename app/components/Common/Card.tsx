import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADII, SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  /** Removes the padding and the gap, for images and rows that reach the edge. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The accessible name of a pressable card; by default its text. */
  label?: string;
  onPress?(): void;
}

export function Card({ children, isFlush, style, label, onPress }: CardProps) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: { backgroundColor: theme.colors.card, borderRadius: RADII.card, ...theme.elevation },
    padded: { padding: SPACING.card, gap: SPACING.gap },
    flush: { overflow: "hidden" },
  });
