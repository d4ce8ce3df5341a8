import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";

interface TileGridProps {
  children: ReactNode;
}

/** Two columns of half-width GradientTiles. */
export function TileGrid({ children }: TileGridProps) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
});
