import { StyleSheet } from "react-native";

import { TOUCH_TARGETS } from "../../constants/layout";
import type { ChecklistRunStatus } from "../../domain/Checklist/getRunStatus";
import { DIRECTION_LABELS } from "../../domain/Headcount/formatHeadcount";
import { countPeople } from "../../domain/Headcount/personCounts";
import type { HeadcountEntry } from "../../types/checklist";
import { formatNumber } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";
import { Chip, type ChipProps } from "../Common/Chip";
import { Icon } from "../Common/Icon";
import { Row } from "../Common/Row";
import { StatisticStrip } from "../Common/StatisticStrip";

interface HeadcountCardProps {
  status: ChecklistRunStatus;
  onAddEntry(direction: HeadcountEntry["direction"]): void;
}

function getBalanceChip({ headcount, isCompleted }: ChecklistRunStatus): ChipProps {
  if (headcount.entries.length === 0)
    return { label: isCompleted ? "Not used" : "Optional", tone: "neutral" };
  if (headcount.isBalanced) return { label: "All back", tone: "success", icon: "checkmark" };
  const ashoreCount = countPeople(headcount.stillAshore);
  if (ashoreCount === 0) return { label: "Counts differ", tone: "warning" };
  return { label: `${ashoreCount} ${isCompleted ? "not counted back" : "still ashore"}`, tone: "warning" };
}

export function HeadcountCard({ status, onAddEntry }: HeadcountCardProps) {
  const { landed, returned, peakCount } = status.headcount;
  return (
    <Card>
      <Row gap={8} isWrapping>
        <Icon name="people" />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          Headcount
        </AppText>
        <Chip {...getBalanceChip(status)} />
      </Row>
      <StatisticStrip
        statistics={[
          { value: formatNumber(countPeople(landed)), label: "Went ashore" },
          { value: formatNumber(countPeople(returned)), label: "Came back" },
          { value: formatNumber(peakCount), label: "Most at once" },
        ]}
      />
      {!status.isCompleted && (
        <Row gap={10}>
          <Button
            label={DIRECTION_LABELS.out}
            variant="outlined"
            style={styles.button}
            onPress={() => onAddEntry("out")}
          />
          <Button label={DIRECTION_LABELS.back} style={styles.button} onPress={() => onAddEntry("back")} />
        </Row>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {"The ship's own count remains authoritative."}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  button: { flex: 1, alignSelf: "stretch", minHeight: TOUCH_TARGETS.gloved },
});
