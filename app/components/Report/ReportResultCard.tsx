import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { formatGenerationTime, listKeyFigures } from "../../domain/Report/describeReport";
import { formatDateRange } from "../../domain/Time/formatTime";
import { useScaledWindowWidth } from "../../hooks/Common/useScaledWindowWidth";
import { useSetting } from "../../hooks/Common/useSetting";
import type { ReportModel } from "../../types/reportModel";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";

interface ReportResultCardProps {
  report: ReportModel;
}

/** The scaled window width below which the figures take two columns instead of three. */
const MIN_THREE_COLUMN_WIDTH = 350;

export function ReportResultCard({ report }: ReportResultCardProps) {
  const theme = useTheme();
  const units = useSetting("units");
  const scaledWidth = useScaledWindowWidth();
  const figureWidth = scaledWidth < MIN_THREE_COLUMN_WIDTH ? "50%" : "33.3%";

  return (
    <Card isFlush>
      <LinearGradient
        colors={theme.gradients.navy}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.header}
      >
        <AppText variant="overline" color="onFill">
          {formatGenerationTime(report)}
        </AppText>
        <AppText role="heading" variant="title" color="onFill">
          {report.voyage.name}
        </AppText>
        <AppText variant="secondary" color="onFill">
          {joinParts(report.voyage.shipName, formatDateRange(report.voyage))}
        </AppText>
      </LinearGradient>
      <View style={styles.figures}>
        {listKeyFigures(report, units).map(({ value, label }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={{ width: figureWidth }}>
            <AppText variant="statistic" color="primaryText" align="center">
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: SPACING.card, paddingVertical: SPACING.section },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.gutter,
    paddingVertical: SPACING.card,
    paddingHorizontal: 6,
  },
});
