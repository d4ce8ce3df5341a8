import { StyleSheet, View } from "react-native";

import { formatCancellation, formatEndTime } from "../../domain/Schedule/scheduleText";
import type { ScheduleItem } from "../../types/schedule";
import { AppText } from "../Common/AppText";

interface ItemSummaryProps {
  item: ScheduleItem;
  /** Short text beside the time. */
  tag: string;
}

export function ItemSummary({ item, tag }: ItemSummaryProps) {
  const isCancelled = item.status === "cancelled";
  const color = isCancelled ? "textSecondary" : "text";
  const statusText = isCancelled ? formatCancellation(item) : formatEndTime(item);
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <AppText isTabular variant="section" color={color}>
          {item.time}
        </AppText>
        <AppText variant="chip" color={item.status === "planned" ? "primaryText" : "textSecondary"}>
          {tag}
        </AppText>
      </View>
      <AppText variant="cardTitle" color={color} style={isCancelled && styles.cancelledTitle}>
        {item.title}
      </AppText>
      {statusText ? (
        <AppText variant="label" color={isCancelled ? "dangerText" : "textSecondary"}>
          {statusText}
        </AppText>
      ) : null}
      {item.notes ? (
        <AppText variant="secondary" color="textSecondary">
          {item.notes}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingHorizontal: 14, paddingVertical: 11 },
  heading: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, alignItems: "baseline" },
  cancelledTitle: { textDecorationLine: "line-through" },
});
