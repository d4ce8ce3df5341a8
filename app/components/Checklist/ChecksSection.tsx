import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ChecklistItemStatus, ChecklistRunStatus } from "../../domain/Checklist/getRunStatus";
import { Chip } from "../Common/Chip";
import { SectionTitle } from "../Common/SectionTitle";
import { ChecklistItemRow } from "./ChecklistItemRow";
import { ChecklistProgressBar } from "./ChecklistProgressBar";
import { SkipReasonModal } from "./SkipReasonModal";

interface ChecksSectionProps {
  status: ChecklistRunStatus;
}

export function ChecksSection({ status }: ChecksSectionProps) {
  const [itemToSkip, setItemToSkip] = useState<ChecklistItemStatus | null>(null);
  const { run, items, requiredCount, openRequiredCount } = status;
  return (
    <View style={styles.section}>
      <SectionTitle icon="shield-checkmark" title="Checks">
        <Chip label={`${requiredCount - openRequiredCount} of ${requiredCount}`} />
      </SectionTitle>
      <ChecklistProgressBar status={status} />
      {items.map((item) => (
        <ChecklistItemRow key={item.id} status={status} item={item} onSkip={() => setItemToSkip(item)} />
      ))}
      {itemToSkip && <SkipReasonModal runId={run.id} item={itemToSkip} onClose={() => setItemToSkip(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
});
