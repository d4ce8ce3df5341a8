import { StyleSheet, View } from "react-native";

import { formatLandingTime } from "../../domain/Checklist/landingChecklists";
import { findNextItem, getStartInstant } from "../../domain/Schedule/scheduleTiming";
import { formatDuration } from "../../domain/Time/formatTime";
import { getElapsedMs } from "../../domain/Time/instant";
import { useStartChecklist } from "../../hooks/Checklist/useStartChecklist";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import { useRecords, useVoyageRecords } from "../../hooks/Voyage/useVoyageRecords";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";

interface LandingSummaryProps {
  overline: string;
  title: string;
  detail: string;
}

export function NextLandingSection() {
  const navigation = useAppNavigation();
  const startChecklist = useStartChecklist();
  const { schedule, checklistRuns } = useVoyageRecords();
  const { utcOffsets, now, today } = useShipTime();
  const runs = useRecords(checklistRuns);
  const landings = useRecords(schedule).filter(({ type }) => type === "landing");
  const landing = findNextItem(landings, utcOffsets, now);

  if (!landing) {
    return (
      <>
        <LandingSummary
          overline="Next landing"
          title="None planned"
          detail="Its checklist will start from here."
        />
        <Button
          label="Plan a landing"
          icon="calendar"
          variant="outlined"
          onPress={() => navigation.navigate("Schedule")}
        />
      </>
    );
  }

  const remainingMs = getElapsedMs(now, getStartInstant(landing, utcOffsets));
  const countdownText = landing.date === today && `in ${formatDuration(remainingMs)}`;
  const hasRun = runs.some(({ scheduleItemId }) => scheduleItemId === landing.id);
  return (
    <>
      <LandingSummary
        overline={remainingMs > 0 ? joinParts("Next landing", countdownText) : "Landing now"}
        title={landing.title}
        detail={joinParts(
          formatLandingTime(landing, today),
          landing.endTime && `last boat ${landing.endTime}`,
        )}
      />
      <Button
        label={hasRun ? "Open checklist" : "Start checklist"}
        icon="shield-checkmark"
        variant="outlined"
        onPress={() => startChecklist(landing)}
      />
    </>
  );
}

function LandingSummary({ overline, title, detail }: LandingSummaryProps) {
  return (
    <View accessible style={styles.summary}>
      <AppText variant="overline" color="primaryText">
        {overline}
      </AppText>
      <AppText variant="statistic" numberOfLines={3}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
});
