import { StyleSheet } from "react-native";
import type { ImportPreview } from "../../types/sync";
import { formatNumber } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Chip } from "../Common/Chip";
import { Icon } from "../Common/Icon";
import { InsetList } from "../Common/InsetList";
import { Row } from "../Common/Row";
import { CONTENT_LABELS } from "./syncLabels";

interface ImportCountsProps {
  rows: ImportPreview["rows"];
}

const CHANGE_CHIPS = [
  { change: "added", text: "new", tone: "success" },
  { change: "changed", text: "changed", tone: "secondary" },
  { change: "deleted", text: "deleted", tone: "danger" },
  { change: "withheld", text: "skipped", tone: "warning" },
  { change: "unchanged", text: "unchanged", tone: "neutral" },
] as const;

export function ImportCounts({ rows }: ImportCountsProps) {
  return (
    <InsetList>
      {rows.map((row) => {
        const { label, icon } = CONTENT_LABELS[row.contentType];
        return (
          <Row key={row.contentType} accessible isWrapping gap={6}>
            <Row style={styles.heading}>
              <Icon name={icon} size={18} />
              <AppText variant="bodyStrong">{label}</AppText>
            </Row>
            <Row isWrapping gap={6} style={styles.chips}>
              {CHANGE_CHIPS.filter(({ change }) => row[change] > 0).map(({ change, text, tone }) => (
                <Chip key={change} tone={tone} label={`${formatNumber(row[change])} ${text}`} />
              ))}
            </Row>
          </Row>
        );
      })}
    </InsetList>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1 },
  chips: { maxWidth: "100%" },
});
