import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { Card } from "../Common/Card";

interface TimetableRowProps {
  marker: ReactNode;
  isLast: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
}

const MARKER_CENTER = TOUCH_TARGETS.gloved / 2;

/** A card on a timeline whose axis is wide enough for `marker` to be a touch target. */
export function TimetableRow({ marker, isLast, isHighlighted, children }: TimetableRowProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        {!isLast && <View style={styles.rail} />}
        {marker}
      </View>
      <Card isFlush style={[styles.card, isHighlighted && styles.highlightedCard]}>
        {children}
      </Card>
    </View>
  );
}

const createStyles = ({ colors, borderWidth }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: "row", gap: 2, paddingLeft: 6, paddingRight: SPACING.gutter },
    axis: { alignItems: "center" },
    rail: {
      position: "absolute",
      top: MARKER_CENTER,
      bottom: -MARKER_CENTER / 2,
      width: 2,
      backgroundColor: colors.border,
    },
    card: { flex: 1, marginBottom: 10 },
    highlightedCard: { borderWidth: borderWidth + 1, borderColor: colors.primary },
  });
