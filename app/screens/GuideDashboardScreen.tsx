import { useStore } from "zustand";
import { ChecklistSection } from "../components/Checklist/ChecklistSection";
import { GradientTile } from "../components/Common/GradientTile";
import { Screen } from "../components/Common/Screen";
import { AshoreAlert } from "../components/Guide/AshoreAlert";
import { GuideSettingsSection } from "../components/Guide/GuideSettingsSection";
import { GuideToolsSection } from "../components/Guide/GuideToolsSection";
import { TodayCard } from "../components/Guide/TodayCard";
import { NoVoyageCard } from "../components/Voyage/NoVoyageCard";
import { isChecklistOpen } from "../domain/Checklist/landingChecklists";
import { findNextItem } from "../domain/Schedule/scheduleTiming";
import { formatShortDate, formatVoyageProgress } from "../domain/Time/formatTime";
import { useLandingChecklists } from "../hooks/Checklist/useLandingChecklists";
import { useActionContext } from "../hooks/Common/useActionContext";
import { useScheduleItems } from "../hooks/Schedule/useScheduleItems";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";
import { useShipTime } from "../hooks/Voyage/useShipTime";
import { getQuickLogStore } from "../stores/Sightings/createQuickLogStore";
import type { ScreenProps } from "../types/navigation";
import { formatCount, joinParts } from "../utils/formatText";

export function GuideDashboardScreen({ navigation }: ScreenProps<"GuideDashboard">) {
  const voyage = useActiveVoyage();
  const { utcOffsets, now, today } = useShipTime();
  const landings = useScheduleItems().filter(({ type }) => type === "landing");
  const nextLanding = findNextItem(landings, utcOffsets, now);
  const openChecklists = useLandingChecklists().filter(isChecklistOpen);
  const quickLog = getQuickLogStore(useActionContext());
  const unsavedCount = useStore(quickLog, (state) => state.unsavedSightings.length);

  return (
    <Screen
      title="Guide"
      subtitle={joinParts(formatShortDate(today), voyage && formatVoyageProgress(voyage, today))}
    >
      {openChecklists.map((checklist) => (
        <AshoreAlert key={checklist.run.id} checklist={checklist} />
      ))}
      {voyage ? <TodayCard nextLanding={nextLanding} openChecklists={openChecklists} /> : <NoVoyageCard />}
      <GradientTile
        layout="wide"
        gradient="raspberry"
        icon="flash"
        title="Quick Log"
        subtitle={
          unsavedCount > 0
            ? `${formatCount(unsavedCount, "sighting")} not saved`
            : "One tap for each sighting"
        }
        onPress={() => navigation.navigate("QuickLog")}
      />
      <ChecklistSection
        icon="shield-half"
        title="Open checklists"
        checklists={openChecklists.filter(({ run }) => run.scheduleItemId !== nextLanding?.id)}
      />
      <GuideToolsSection />
      <GuideSettingsSection />
    </Screen>
  );
}
