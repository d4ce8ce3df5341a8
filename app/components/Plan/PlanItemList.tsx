import { StyleSheet, View } from "react-native";
import { isLiveRecord } from "../../domain/Records/syncFields";
import { formatCancellation } from "../../domain/Schedule/scheduleText";
import type { Entry } from "../../types/record";
import type { ScheduleItem } from "../../types/schedule";
import { AppText } from "../Common/AppText";
import { InsetList } from "../Common/InsetList";
import { Row } from "../Common/Row";

interface PlanItemListProps {
  entries: readonly Entry<ScheduleItem>[];
}

export function PlanItemList({ entries }: PlanItemListProps) {
  return (
    <InsetList>
      {entries.filter(isLiveRecord<ScheduleItem>).map((item) => (
        <Row key={item.id} accessible>
          <AppText isTabular variant="label" color="primaryText">
            {item.time}
          </AppText>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{item.title}</AppText>
            {item.status === "cancelled" && (
              <AppText variant="chip" color="dangerText">
                {formatCancellation(item)}
              </AppText>
            )}
          </View>
        </Row>
      ))}
    </InsetList>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
