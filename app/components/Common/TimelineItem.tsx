import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../../constants/layout";
import type { ColorName, Theme } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";

interface TimelineItemProps {
  dotColor?: ColorName;
  isLast?: boolean;
  children: ReactNode;
}

export function TimelineItem({ dotColor = "primary", isLast, children }: TimelineItemProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.item}>
      <View style={styles.axis}>
        <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
        {!isLast && <View style={styles.rail} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>{children}</View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    item: { flexDirection: "row", gap: SPACING.gap },
    axis: { alignItems: "center" },
    dot: { width: 16, height: 16, borderRadius: RADII.round, borderWidth: 2, borderColor: theme.colors.card },
    rail: { flex: 1, width: 2, backgroundColor: theme.colors.border },
    content: { flex: 1 },
    spacedContent: { paddingBottom: SPACING.section },
  });
