import { useMemo } from "react";
import { summarizeOpenExport, type OpenExport } from "../../services/OpenData/shareOpenExport";
import { formatNumber } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { InsetList } from "../Common/InsetList";
import { SheetModal } from "../Common/SheetModal";
import { ContentRow } from "../Sync/ContentRow";
import { OffVoyageBanner } from "../Sync/OffVoyageBanner";
import { CONTENT_LABELS } from "../Sync/syncLabels";
import { FORMAT_LABELS, OMISSION_LABELS } from "./openDataLabels";

interface OpenExportModalProps {
  openExport: OpenExport;
  onShare(): void;
  onClose(): void;
}

/** Says what the file holds, and how many sightings it leaves out and why. */
export function OpenExportModal({ openExport, onShare, onClose }: OpenExportModalProps) {
  const { title, description } = FORMAT_LABELS[openExport.format];
  const summary = useMemo(() => summarizeOpenExport(openExport), [openExport]);
  const isEmpty = summary.pointCount + summary.sightingCount === 0;

  return (
    <SheetModal title={`${title} file`} onClose={onClose}>
      <AppText variant="secondary" color="textSecondary">
        {description}
      </AppText>
      <InsetList>
        {summary.pointCount > 0 && (
          <ContentRow {...CONTENT_LABELS.track} value={formatNumber(summary.pointCount)} />
        )}
        <ContentRow
          icon="checkmark-circle"
          label="Sightings included"
          value={formatNumber(summary.sightingCount)}
        />
        {summary.omissions.map(({ reason, count }) => (
          <ContentRow
            key={reason}
            icon="remove-circle-outline"
            label="Left out"
            detail={OMISSION_LABELS[reason]}
            value={formatNumber(count)}
          />
        ))}
        {summary.omissions.length === 0 && (
          <ContentRow icon="remove-circle-outline" label="Left out" value="0" />
        )}
      </InsetList>
      <OffVoyageBanner sightingCount={summary.offVoyageCount} />
      <Button
        label={isEmpty ? "Nothing to share yet" : `Share ${title} file`}
        icon="share-outline"
        isDisabled={isEmpty}
        onPress={onShare}
      />
    </SheetModal>
  );
}
