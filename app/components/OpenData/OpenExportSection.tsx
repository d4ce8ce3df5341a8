import { useState } from "react";
import { View } from "react-native";

import { nameSighting } from "../../content/nameSighting";
import { useServices } from "../../contexts/AppContext";
import { useCancellableTask } from "../../hooks/Common/useCancellableTask";
import { useVoyageRecords } from "../../hooks/Voyage/useVoyageRecords";
import {
  OPEN_FORMATS,
  shareOpenExport,
  type OpenExport,
  type OpenFormat,
} from "../../services/OpenData/shareOpenExport";
import type { Sighting } from "../../types/sighting";
import type { Voyage } from "../../types/voyage";
import { AppText } from "../Common/AppText";
import { ListCard } from "../Common/ListCard";
import { ListRow } from "../Common/ListRow";
import { SectionTitle } from "../Common/SectionTitle";
import { FORMAT_LABELS } from "./openDataLabels";
import { OpenExportModal } from "./OpenExportModal";

interface OpenExportSectionProps {
  voyage: Voyage;
  sightings: readonly Sighting[];
  /** Says whose sightings these are. */
  description: string;
}

export function OpenExportSection({ voyage, sightings, description }: OpenExportSectionProps) {
  const services = useServices();
  const { track } = useVoyageRecords();
  const [previewedExport, setPreviewedExport] = useState<OpenExport | null>(null);
  const sharing = useCancellableTask("Preparing the file", (task, openExport: OpenExport) =>
    shareOpenExport(services, openExport, task),
  );

  function previewExport(format: OpenFormat): void {
    setPreviewedExport({
      format,
      voyage,
      points: track.getState().points,
      sightings: sightings.map(nameSighting),
    });
  }

  function confirmExport(openExport: OpenExport): void {
    setPreviewedExport(null);
    void sharing.runAction(openExport);
  }

  return (
    <>
      <View>
        <SectionTitle icon="globe" title="Open data" />
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
      <ListCard>
        {OPEN_FORMATS.map((format) => (
          <ListRow key={format} {...FORMAT_LABELS[format]} onPress={() => previewExport(format)} />
        ))}
      </ListCard>
      {previewedExport && (
        <OpenExportModal
          openExport={previewedExport}
          onShare={() => confirmExport(previewedExport)}
          onClose={() => setPreviewedExport(null)}
        />
      )}
    </>
  );
}
