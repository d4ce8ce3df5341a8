import type { ExportSummary } from "../../domain/Sync/summarizeExport";
import { formatByteCount, formatNumber } from "../../utils/formatText";
import { InsetList } from "../Common/InsetList";
import { ContentRow } from "./ContentRow";
import { CONTENT_LABELS } from "./syncLabels";

interface ExportContentsProps {
  summary: ExportSummary;
  photoCount: number;
  /** Null while it is being measured. */
  byteCount: number | null;
}

export function ExportContents({ summary, photoCount, byteCount }: ExportContentsProps) {
  const { rows, deletionCount, trackDatesText } = summary;
  return (
    <InsetList>
      {rows.map(({ contentType, count }) => (
        <ContentRow
          key={contentType}
          {...CONTENT_LABELS[contentType]}
          detail={contentType === "track" ? trackDatesText : null}
          value={formatNumber(count)}
        />
      ))}
      {photoCount > 0 && <ContentRow {...CONTENT_LABELS.photos} value={formatNumber(photoCount)} />}
      {deletionCount > 0 && <ContentRow icon="trash" label="Deletions" value={formatNumber(deletionCount)} />}
      <ContentRow
        icon="archive"
        label="Estimated size"
        value={byteCount === null ? "…" : formatByteCount(byteCount)}
      />
    </InsetList>
  );
}
