import { StyleSheet, View } from "react-native";

import type { ExportSummary } from "../../domain/Sync/summarizeExport";
import { formatByteCount, formatNumber } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Icon, type IconName } from "../Common/Icon";
import { Row } from "../Common/Row";
import { InsetList } from "./InsetList";
import { CONTENT_LABELS } from "./syncLabels";

interface ExportContentsProps {
  summary: ExportSummary;
  photoCount: number;
  /** Null while it is being measured. */
  byteCount: number | null;
}

interface ContentRowProps {
  icon: IconName;
  label: string;
  detail?: string | null;
  value: string;
}

function ContentRow({ icon, label, detail, value }: ContentRowProps) {
  return (
    <Row accessible>
      <Icon name={icon} size={18} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      <AppText isTabular variant="cardTitle">
        {value}
      </AppText>
    </Row>
  );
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

const styles = StyleSheet.create({
  text: { flex: 1 },
});
