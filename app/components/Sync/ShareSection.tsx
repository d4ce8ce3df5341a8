import { useState } from "react";

import { useGuideAccess } from "../../hooks/Guide/useGuideAccess";
import type { SyncKind } from "../../types/sync";
import { GradientTile } from "../Common/GradientTile";
import { SheetModal } from "../Common/SheetModal";
import { ExportSection } from "./ExportSection";

const TRAVELLER_EXPORTS = [
  {
    kind: "traveller",
    gradient: "raspberry",
    icon: "binoculars",
    title: "Export my sightings",
    subtitle: "For a friend or a guide",
  },
] as const;

const GUIDE_EXPORTS = [
  {
    kind: "team",
    gradient: "navy",
    icon: "shield-checkmark",
    title: "Export for the team",
    subtitle: "With checklists and headcounts",
  },
  {
    kind: "guide",
    gradient: "teal",
    icon: "people",
    title: "Export for travellers",
    subtitle: "Track, schedule and guides' sightings",
  },
  ...TRAVELLER_EXPORTS,
] as const;

/** The sync files that the current role can export. Locking guide mode also closes a guide's open sheet. */
export function ShareSection() {
  const { role } = useGuideAccess();
  const [selectedKind, setSelectedKind] = useState<SyncKind | null>(null);
  const offeredExports = role === "guide" ? GUIDE_EXPORTS : TRAVELLER_EXPORTS;
  const selectedExport = offeredExports.find(({ kind }) => kind === selectedKind);

  return (
    <>
      {offeredExports.map(({ kind, ...tile }) => (
        <GradientTile key={kind} layout="wide" {...tile} onPress={() => setSelectedKind(kind)} />
      ))}
      {selectedExport && (
        <SheetModal title={selectedExport.title} onClose={() => setSelectedKind(null)}>
          <ExportSection key={selectedExport.kind} kind={selectedExport.kind} />
        </SheetModal>
      )}
    </>
  );
}
