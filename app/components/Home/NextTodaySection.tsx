import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { formatCountdown } from "../../domain/Schedule/scheduleText";
import { hasItemStarted } from "../../domain/Schedule/scheduleTiming";
import { selectHomeItems } from "../../domain/Schedule/selectHomeItems";
import { hasVoyageEnded } from "../../domain/Time/calendar";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { usePlanIssueText } from "../../hooks/Plan/usePlanIssueText";
import { useScheduleItems } from "../../hooks/Schedule/useScheduleItems";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import type { Voyage } from "../../types/voyage";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { ChipButton } from "../Common/ChipButton";
import { ListCard } from "../Common/ListCard";
import { ListRow } from "../Common/ListRow";
import { SectionTitle } from "../Common/SectionTitle";
import { NextItemRow } from "./NextItemRow";

interface NextTodaySectionProps {
  voyage: Voyage;
}

export function NextTodaySection({ voyage }: NextTodaySectionProps) {
  const navigation = useAppNavigation();
  const { isOutdoor } = useTheme();
  const { utcOffsets, now, today } = useShipTime();
  const scheduleItems = useScheduleItems();
  const { date, items } = selectHomeItems(scheduleItems, utcOffsets, now);
  const issueText = usePlanIssueText(date);
  const hasPlan = scheduleItems.some((item) => item.date === today);
  const heading = date === today ? "Next today" : "Tomorrow";
  const openDayPlan = () => navigation.navigate("DayPlan", { date });

  if (items.length === 0) {
    if (!hasPlan && hasVoyageEnded(voyage, today)) return null;
    return (
      <ListCard>
        <ListRow
          icon="time"
          title={hasPlan ? "Nothing more today" : "No plan for today yet"}
          subtitle={hasPlan ? (issueText ?? "See the full day") : "Get it from your guide's QR code"}
          onPress={openDayPlan}
        />
      </ListCard>
    );
  }
  return (
    <View style={styles.section}>
      {!isOutdoor && (
        <SectionTitle icon="time" title={heading}>
          <ChipButton label="Full day" onPress={openDayPlan} />
        </SectionTitle>
      )}
      <Card onPress={openDayPlan} style={styles.card}>
        {items.map((item) => (
          <NextItemRow
            key={item.id}
            item={item}
            heading={hasItemStarted(item, utcOffsets, now) ? "Started" : heading}
            countdown={formatCountdown(item, utcOffsets, now)}
          />
        ))}
        {issueText ? (
          <AppText variant="caption" color="textSecondary">
            {issueText}
          </AppText>
        ) : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
  card: { padding: SPACING.gap },
});
