import type { LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { useTodaySightings } from "../../hooks/QuickLog/useTodaySightings";
import { sumValues } from "../../utils/collections";
import { formatNumber, pluralize } from "../../utils/formatText";
import { Card } from "../Common/Card";
import { Divider } from "../Common/Divider";
import { StatisticStrip } from "../Common/StatisticStrip";
import { NextLandingSection } from "./NextLandingSection";

interface TodayCardProps {
  openChecklists: readonly LandingChecklist[];
}

export function TodayCard({ openChecklists }: TodayCardProps) {
  const sightingCount = useTodaySightings().length;
  const ashoreCount = sumValues(openChecklists, (checklist) => checklist.ashoreCount);
  return (
    <Card>
      <StatisticStrip
        statistics={[
          { value: formatNumber(ashoreCount), label: "Ashore" },
          {
            value: formatNumber(openChecklists.length),
            label: pluralize(openChecklists.length, "Open checklist"),
          },
          { value: formatNumber(sightingCount), label: "Logged today" },
        ]}
      />
      <Divider />
      <NextLandingSection />
    </Card>
  );
}
