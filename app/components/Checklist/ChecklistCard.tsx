import { StyleSheet, View } from "react-native";
import { formatLandingTime, type LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { countPeople } from "../../domain/Headcount/personCounts";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import type { CalendarDate } from "../../types/time";
import { formatCount, joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Chevron } from "../Common/Chevron";
import { Chip, type ChipProps } from "../Common/Chip";
import { Row } from "../Common/Row";
import { ChecklistProgressBar } from "./ChecklistProgressBar";

interface ChecklistCardProps {
  checklist: LandingChecklist;
  today: CalendarDate;
}

function getStateChip({ isCompleted, canComplete, openRequiredCount, landing }: LandingChecklist): ChipProps {
  if (isCompleted) return { label: "Completed", tone: "success", icon: "checkmark-circle" };
  if (landing?.status === "cancelled") return { label: "Landing cancelled", tone: "neutral" };
  return { label: canComplete ? "Ready to complete" : `${formatCount(openRequiredCount, "check")} left` };
}

function buildChips(checklist: LandingChecklist): ChipProps[] {
  const { ashoreCount, skippedCount, headcount } = checklist;
  const landedCount = countPeople(headcount.landed);
  const chips = [getStateChip(checklist)];
  if (ashoreCount > 0) chips.push({ label: `${ashoreCount} still ashore`, tone: "warning", icon: "people" });
  else if (landedCount > 0) chips.push({ label: `${landedCount} landed`, tone: "secondary" });
  if (skippedCount > 0) chips.push({ label: `${skippedCount} skipped`, tone: "neutral" });
  return chips;
}

export function ChecklistCard({ checklist, today }: ChecklistCardProps) {
  const navigation = useAppNavigation();
  const timeText = formatLandingTime(checklist.landing, today);
  const chips = buildChips(checklist);
  return (
    <Card
      label={joinParts(checklist.name, timeText, ...chips.map(({ label }) => label))}
      onPress={() => navigation.navigate("ChecklistRun", { runId: checklist.run.id })}
    >
      <Row>
        <View style={styles.text}>
          <AppText variant="cardTitle">{checklist.name}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {timeText}
          </AppText>
        </View>
        <Chevron />
      </Row>
      {!checklist.isCompleted && <ChecklistProgressBar status={checklist} />}
      <Row gap={6} isWrapping>
        {chips.map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
