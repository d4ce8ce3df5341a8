import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "../components/Common/AppText";
import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { DayPlanRow } from "../components/Schedule/DayPlanRow";
import { DayScreen } from "../components/Schedule/DayScreen";
import { SPACING } from "../constants/layout";
import { formatCountdown } from "../domain/Schedule/scheduleText";
import { selectHomeItems } from "../domain/Schedule/selectHomeItems";
import { usePlanIssueText } from "../hooks/Plan/usePlanIssueText";
import { useDayItems } from "../hooks/Schedule/useDayItems";
import { useShipTime } from "../hooks/Voyage/useShipTime";
import type { ScreenProps } from "../types/navigation";
import { joinParts } from "../utils/formatText";

export function DayPlanScreen({ navigation, route }: ScreenProps<"DayPlan">) {
  const { utcOffsets, now, today } = useShipTime();
  const date = route.params?.date ?? today;
  const items = useDayItems(date);
  const issueText = usePlanIssueText(date);
  const currentItems = date === today ? selectHomeItems(items, utcOffsets, now).items : [];

  return (
    <DayScreen
      title="Day Plan"
      today={today}
      date={date}
      footer={
        <Button
          label="Scan the day's plan"
          variant={items.length > 0 ? "outlined" : "filled"}
          icon="qr-code"
          onPress={() => navigation.navigate("PlanScanner")}
        />
      }
      onChangeDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
    >
      <ScrollView key={date}>
        <View style={styles.header}>
          {items.length > 0 ? (
            <AppText variant="secondary" color="textSecondary">
              {joinParts(issueText, "All times are ship time")}
            </AppText>
          ) : (
            <EmptyState
              speciesId="weddell-seal"
              title="No plan for this day yet"
              message="Scan the QR code on your guide's phone or on the notice board."
            />
          )}
        </View>
        {items.map((item, index) => (
          <DayPlanRow
            key={item.id}
            item={item}
            countdown={currentItems.includes(item) ? formatCountdown(item, utcOffsets, now) : undefined}
            isLast={index === items.length - 1}
          />
        ))}
      </ScrollView>
    </DayScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: 14 },
});
