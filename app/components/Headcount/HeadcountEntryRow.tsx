import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGETS } from "../../constants/layout";
import { DIRECTION_LABELS, formatPersonCounts } from "../../domain/Headcount/formatHeadcount";
import { toShipTime } from "../../domain/Time/shipTime";
import { useUtcOffsets } from "../../hooks/Voyage/useShipTime";
import type { HeadcountEntry } from "../../types/checklist";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";

interface HeadcountEntryRowProps {
  entry: HeadcountEntry;
  isReadOnly: boolean;
  onPress(): void;
}

const DIRECTION_ICONS = {
  out: { name: "arrow-forward-circle-outline", tone: "secondary" },
  back: { name: "arrow-back-circle", tone: "success" },
} as const;

export function HeadcountEntryRow({ entry, isReadOnly, onPress }: HeadcountEntryRowProps) {
  const utcOffsets = useUtcOffsets();
  const title = `${DIRECTION_LABELS[entry.direction]} at ${toShipTime(utcOffsets, entry.recordedAt)}`;
  const detail = joinParts(formatPersonCounts(entry), entry.guideName);
  return (
    <Touchable aria-label={`${title}: ${detail}`} disabled={isReadOnly} onPress={onPress} style={styles.row}>
      <Icon {...DIRECTION_ICONS[entry.direction]} size={28} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {!isReadOnly && <Icon name="pencil" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGETS.standard, flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  text: { flex: 1 },
});
