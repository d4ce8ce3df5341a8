import { useState } from "react";
import { useStore } from "zustand";
import { Screen } from "../components/Common/Screen";
import { QuickCountModal } from "../components/QuickLog/QuickCountModal";
import { QuickLogGrid } from "../components/QuickLog/QuickLogGrid";
import { QuickLogStatusBar } from "../components/QuickLog/QuickLogStatusBar";
import { QuickLogToolbar } from "../components/QuickLog/QuickLogToolbar";
import { SpeciesPickerModal } from "../components/Species/SpeciesPickerModal";
import { NoVoyageCard } from "../components/Voyage/NoVoyageCard";
import { useActionContext } from "../hooks/Common/useActionContext";
import { useDiscardGuard } from "../hooks/Common/useDiscardGuard";
import { useTodaySightings } from "../hooks/QuickLog/useTodaySightings";
import { usePositionWatch } from "../hooks/Tracking/usePosition";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";
import { getQuickLogStore } from "../stores/Sightings/createQuickLogStore";

export function QuickLogScreen() {
  const voyage = useActiveVoyage();
  if (voyage) return <VoyageQuickLog key={voyage.id} />;
  return (
    <Screen title="Quick Log">
      <NoVoyageCard />
    </Screen>
  );
}

function VoyageQuickLog() {
  const todaySightings = useTodaySightings();
  const quickLog = getQuickLogStore(useActionContext());
  const hasUnsavedSightings = useStore(quickLog, (state) => state.unsavedSightings.length > 0);
  const [isPickingSpecies, setIsPickingSpecies] = useState(false);
  const [countedSpeciesId, setCountedSpeciesId] = useState<string | null>(null);
  usePositionWatch();
  useDiscardGuard(hasUnsavedSightings, quickLog.discardUnsavedSightings);

  function selectSpecies(speciesId: string) {
    setIsPickingSpecies(false);
    setCountedSpeciesId(speciesId);
  }

  return (
    <Screen
      title="Quick Log"
      subtitle="Tap for 1 · hold for more"
      footer={<QuickLogStatusBar quickLog={quickLog} todaySightings={todaySightings} />}
    >
      <QuickLogToolbar onPickSpecies={() => setIsPickingSpecies(true)} />
      <QuickLogGrid quickLog={quickLog} todaySightings={todaySightings} onOpenCount={setCountedSpeciesId} />
      {isPickingSpecies && (
        <SpeciesPickerModal onSelect={selectSpecies} onClose={() => setIsPickingSpecies(false)} />
      )}
      {countedSpeciesId && (
        <QuickCountModal
          speciesId={countedSpeciesId}
          onLog={quickLog.logSighting}
          onClose={() => setCountedSpeciesId(null)}
        />
      )}
    </Screen>
  );
}
