import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import type { Statistic } from "../../types/statistic";
import { AppText } from "./AppText";

interface StatisticStripProps {
  statistics: readonly Statistic[];
}

/** A row of large numbers over captions, which wraps when they do not fit. Place it in a Card. */
export function StatisticStrip({ statistics }: StatisticStripProps) {
  return (
    <View style={styles.strip}>
      {statistics.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
          <AppText variant="statistic">{value}</AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.gap, columnGap: 8 },
  statistic: { flexGrow: 1, alignItems: "center" },
});
