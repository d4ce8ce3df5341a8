import { useEffect, useMemo, useState } from "react";
import { useServices, useStores } from "../../contexts/AppContext";
import { planExportParts, type ExportPart } from "../../domain/Sync/planExportParts";
import { countOffVoyageSightings } from "../../domain/Sync/selectExportRecords";
import { summarizeExport } from "../../domain/Sync/summarizeExport";
import { planExportWithPhotos } from "../../services/Sync/exportArchive";
import { getActiveRecords } from "../../stores/selectors";
import { buildExportPayload } from "../../stores/Sync/buildExportPayload";
import type { SyncKind } from "../../types/sync";

/** Takes a snapshot of the active voyage, so that the shared file holds exactly what the screen described. */
export function useExportPlan(kind: SyncKind) {
  const { clock, fileStorage } = useServices();
  const stores = useStores();
  const buildPayload = () => buildExportPayload(stores, kind, clock.getInstant());
  const [payload, setPayload] = useState(buildPayload);
  const [partsWithPhotos, setPartsWithPhotos] = useState<ExportPart[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [offVoyageCount] = useState(() => {
    const storedEntries = getActiveRecords(stores).sightings.getEntries();
    return countOffVoyageSightings(kind, storedEntries, payload.voyage, stores.settings.getState().deviceId);
  });

  useEffect(() => {
    planExportWithPhotos(fileStorage, payload).then(setPartsWithPhotos, () => setHasFailed(true));
  }, [fileStorage, payload]);

  function retryPlanning(): void {
    setHasFailed(false);
    setPayload(buildPayload());
  }

  return {
    summary: useMemo(() => summarizeExport(payload), [payload]),
    offVoyageCount,
    partsWithoutPhotos: useMemo(() => planExportParts(payload, new Map()), [payload]),
    /** Null while the photos are being measured. */
    partsWithPhotos,
    hasFailed,
    retryPlanning,
  };
}
