import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { formatEndTime } from "../../domain/Schedule/scheduleText";
import type { ScheduleItem } from "../../types/schedule";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Row } from "../Common/Row";

interface NextItemRowProps {
  item: ScheduleItem;
  /** Precedes the time outdoors, where the section has no title. */
  heading: string;
  countdown: string;
}

export function NextItemRow({ item, heading, countdown }: NextItemRowProps) {
  const { colors, isOutdoor } = useTheme();
  const endText = formatEndTime(item);

  if (isOutdoor) {
    return (
      <View>
        <AppText variant="secondary">{joinParts(heading, item.time)}</AppText>
        <AppText variant="cardTitle">{item.title}</AppText>
        <AppText variant="secondary">{endText || countdown}</AppText>
      </View>
    );
  }
  return (
    <Row>
      <View style={[styles.time, { borderLeftColor: colors.primary }]}>
        <AppText isTabular variant="statistic">
          {item.time}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle">{item.title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinParts(countdown, endText)}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { paddingLeft: 9, borderLeftWidth: 3 },
  text: { flex: 1 },
});
