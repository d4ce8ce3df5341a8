import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "../../constants/layout";

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
}

/** Lays its children out horizontally, centred vertically. */
export function Row({ gap = SPACING.gap, isWrapping, style, ...viewProps }: RowProps) {
  return <View {...viewProps} style={[styles.row, { gap }, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
});
