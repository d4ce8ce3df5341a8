import type { LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { useTodaySightings } from "../../hooks/QuickLog/useTodaySightings";
import type { ScheduleItem } from "../../types/schedule";
import { sumValues } from "../../utils/collections";
import { buildCountStatistic, formatNumber } from "../../utils/formatText";
import { PlanLandingButton } from "../Checklist/PlanLandingButton";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Divider } from "../Common/Divider";
import { StatisticStrip } from "../Common/StatisticStrip";
import { NextLandingSection } from "./NextLandingSection";

interface TodayCardProps {
  nextLanding: ScheduleItem | undefined;
  openChecklists: readonly LandingChecklist[];
}

export function TodayCard({ nextLanding, openChecklists }: TodayCardProps) {
  const sightingCount = useTodaySightings().length;
  const ashoreCount = sumValues(openChecklists, (checklist) => checklist.ashoreCount);
  const openItemCount = sumValues(openChecklists, (checklist) => checklist.openRequiredCount);
  return (
    <Card>
      <StatisticStrip
        statistics={[
          { value: formatNumber(ashoreCount), label: "Ashore" },
          buildCountStatistic(openItemCount, "Open check"),
          { value: formatNumber(sightingCount), label: "Logged today" },
        ]}
      />
      <Divider />
      {nextLanding ? (
        <NextLandingSection landing={nextLanding} />
      ) : (
        <>
          <AppText color="textSecondary" align="center">
            No upcoming landing on the schedule.
          </AppText>
          <PlanLandingButton />
        </>
      )}
    </Card>
  );
}
