import { formatLandingTime } from "../../domain/Checklist/landingChecklists";
import { useStartChecklist } from "../../hooks/Checklist/useStartChecklist";
import type { ScheduleItem } from "../../types/schedule";
import type { CalendarDate } from "../../types/time";
import type { IconName } from "../Common/Icon";
import { ListCard } from "../Common/ListCard";
import { ListRow } from "../Common/ListRow";
import { SectionTitle } from "../Common/SectionTitle";

interface UnstartedLandingsSectionProps {
  icon: IconName;
  title: string;
  landings: readonly ScheduleItem[];
  today: CalendarDate;
}

/** Landings without a run; a press starts one. Renders nothing if `landings` is empty. */
export function UnstartedLandingsSection({ icon, title, landings, today }: UnstartedLandingsSectionProps) {
  const startChecklist = useStartChecklist();
  if (landings.length === 0) return null;
  return (
    <>
      <SectionTitle icon={icon} title={title} />
      <ListCard>
        {landings.map((landing) => (
          <ListRow
            key={landing.id}
            icon="footsteps"
            title={landing.title}
            subtitle={`${formatLandingTime(landing, today)} · tap to start`}
            onPress={() => startChecklist(landing)}
          />
        ))}
      </ListCard>
    </>
  );
}
