import { useState } from "react";

import { useExportPlan } from "../../hooks/Sync/useExportPlan";
import type { SyncKind } from "../../types/sync";
import { sumValues } from "../../utils/collections";
import { formatCount } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";
import { ListCard } from "../Common/ListCard";
import { ListRow } from "../Common/ListRow";
import { ExportActions } from "./ExportActions";
import { ExportContents } from "./ExportContents";
import { OffVoyageBanner } from "./OffVoyageBanner";
import { KIND_LABELS } from "./syncLabels";

interface ExportSectionProps {
  kind: SyncKind;
}

/** Says what a file of `kind` holds and how large it is, and shares it. It requires an active voyage. */
export function ExportSection({ kind }: ExportSectionProps) {
  const isJourney = kind === "journey";
  const { summary, offVoyageCount, partsWithPhotos, partsWithoutPhotos, hasFailed, retryPlanning } =
    useExportPlan(kind);
  const [includesPhotos, setIncludesPhotos] = useState(isJourney);
  const parts = includesPhotos ? partsWithPhotos : partsWithoutPhotos;
  const photoCount = sumValues(partsWithPhotos ?? [], ({ photoNames }) => photoNames.length);

  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {KIND_LABELS[kind].description}
      </AppText>
      <ExportContents
        summary={summary}
        photoCount={isJourney ? photoCount : 0}
        byteCount={parts && sumValues(parts, ({ estimatedByteCount }) => estimatedByteCount)}
      />
      {summary.rows.length + summary.deletionCount + offVoyageCount === 0 && (
        <Banner
          tone="secondary"
          icon="information-circle"
          title="Nothing recorded yet"
          message="The file will hold only the voyage's name, dates and ship time."
        />
      )}
      <OffVoyageBanner sightingCount={offVoyageCount} />
      {!isJourney && photoCount > 0 && (
        <ListCard>
          <ListRow
            icon="images"
            title="Include photos"
            subtitle={formatCount(photoCount, "photo")}
            isOn={includesPhotos}
            onPress={() => setIncludesPhotos(!includesPhotos)}
          />
        </ListCard>
      )}
      {hasFailed && (
        <Banner tone="danger" title="Couldn't read your photos">
          <Button label="Retry" icon="refresh" variant="neutral" onPress={retryPlanning} />
        </Banner>
      )}
      {(parts !== null || !hasFailed) && (
        <ExportActions label={isJourney ? "Share journey file" : "Share file"} parts={parts} />
      )}
    </>
  );
}
