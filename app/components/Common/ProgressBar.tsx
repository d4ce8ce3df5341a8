import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const styles = useThemedStyles(createStyles);
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    track: {
      borderRadius: RADII.round,
      overflow: "hidden",
      backgroundColor: theme.colors.control,
      ...theme.outline,
    },
    fill: { height: 8 * theme.textScale, backgroundColor: theme.colors.primary },
  });
