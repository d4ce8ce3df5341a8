import { ChecklistSection } from "../components/Checklist/ChecklistSection";
import { PlanLandingButton } from "../components/Checklist/PlanLandingButton";
import { UnplannedLandingButton } from "../components/Checklist/UnplannedLandingButton";
import { UnstartedLandingsSection } from "../components/Checklist/UnstartedLandingsSection";
import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";
import { NoVoyageCard } from "../components/Voyage/NoVoyageCard";
import { isChecklistOpen, selectLandingsWithoutRun } from "../domain/Checklist/landingChecklists";
import { useLandingChecklists } from "../hooks/Checklist/useLandingChecklists";
import { useScheduleItems } from "../hooks/Schedule/useScheduleItems";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";
import { useShipTime } from "../hooks/Voyage/useShipTime";

export function ChecklistsScreen() {
  const voyage = useActiveVoyage();
  const { today } = useShipTime();
  const checklists = useLandingChecklists();
  const landings = selectLandingsWithoutRun(useScheduleItems(), checklists);
  const isEmpty = checklists.length === 0 && landings.length === 0;

  return (
    <Screen title="Checklists" subtitle="One for each landing" footer={voyage && <UnplannedLandingButton />}>
      {!voyage && <NoVoyageCard />}
      {voyage && isEmpty && (
        <EmptyState
          speciesId="adelie-penguin"
          title="No landings yet"
          message="Every landing on the schedule gets its own checklist and headcount."
        >
          <PlanLandingButton />
        </EmptyState>
      )}
      <ChecklistSection icon="shield-half" title="Open" checklists={checklists.filter(isChecklistOpen)} />
      <UnstartedLandingsSection
        icon="time"
        title="Not started"
        landings={landings.filter(({ date }) => date >= today)}
        today={today}
      />
      <ChecklistSection
        icon="shield-checkmark"
        title="Completed"
        checklists={checklists.filter(({ isCompleted }) => isCompleted)}
      />
      <UnstartedLandingsSection
        icon="alert-circle"
        title="Earlier, without a checklist"
        landings={landings.filter(({ date }) => date < today)}
        today={today}
      />
      <ChecklistSection
        icon="close-circle"
        title="Called off"
        checklists={checklists.filter((checklist) => !checklist.isCompleted && !isChecklistOpen(checklist))}
      />
    </Screen>
  );
}
