import { StyleSheet, View } from "react-native";

import { RADII, SPACING, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import type { ChecklistItemStatus, ChecklistRunStatus } from "../../domain/Checklist/getRunStatus";
import { formatImbalance } from "../../domain/Headcount/formatHeadcount";
import { toShipTime } from "../../domain/Time/shipTime";
import { useItemToggle } from "../../hooks/Checklist/useItemToggle";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { useUtcOffsets } from "../../hooks/Voyage/useShipTime";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Chip } from "../Common/Chip";
import { Icon } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";

interface ChecklistItemRowProps {
  status: ChecklistRunStatus;
  item: ChecklistItemStatus;
  onSkip(): void;
}

const STATE_ICONS = {
  open: { name: "ellipse-outline", tone: "neutral" },
  ticked: { name: "checkmark-circle", tone: "success" },
  skipped: { name: "remove-circle", tone: "warning" },
} as const;

export function ChecklistItemRow({ status, item, onSkip }: ChecklistItemRowProps) {
  const styles = useThemedStyles(createStyles);
  const utcOffsets = useUtcOffsets();
  const toggleItem = useItemToggle(status.run.id, item);
  const timeText = item.checkedAt && toShipTime(utcOffsets, item.checkedAt);
  const detail = joinParts(
    !item.required && "Optional",
    item.isBlocked && formatImbalance(status.headcount),
    item.skipReason && `Skipped: ${item.skipReason}`,
    item.guideName,
  );
  const canSkip = item.required && item.state !== "ticked" && !status.isCompleted;
  const skipLabel = item.state === "skipped" ? "Edit" : "Skip";

  return (
    <View style={[styles.row, styles[item.state]]}>
      <Touchable
        role="checkbox"
        aria-label={item.text}
        aria-checked={item.state === "ticked"}
        accessibilityHint={joinParts(timeText, detail)}
        disabled={status.isCompleted}
        haptic="light"
        onPress={toggleItem}
        style={[styles.checkbox, canSkip && styles.checkboxBesideSkip]}
      >
        <Icon {...STATE_ICONS[item.state]} size={26} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{item.text}</AppText>
          {detail ? (
            <AppText
              variant={item.isBlocked ? "chip" : "caption"}
              numberOfLines={canSkip ? 4 : undefined}
              color={item.isBlocked && item.state === "open" ? "dangerText" : "textSecondary"}
            >
              {detail}
            </AppText>
          ) : null}
        </View>
        {timeText ? (
          <AppText variant="caption" color="textSecondary" isTabular>
            {timeText}
          </AppText>
        ) : null}
      </Touchable>
      {canSkip && (
        <Touchable
          aria-label={`${skipLabel}: ${item.text}`}
          haptic="light"
          onPress={onSkip}
          style={styles.skip}
        >
          <Chip label={skipLabel} />
        </Touchable>
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    row: { flexDirection: "row", borderRadius: RADII.control, ...theme.elevation },
    open: { backgroundColor: theme.colors.card },
    ticked: { backgroundColor: theme.tones.success.background },
    skipped: { backgroundColor: theme.tones.warning.background },
    checkbox: {
      flex: 1,
      minHeight: TOUCH_TARGETS.gloved,
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      paddingHorizontal: SPACING.gap,
      paddingVertical: 10,
    },
    checkboxBesideSkip: { paddingRight: 0 },
    text: { flex: 1, gap: 2 },
    skip: { justifyContent: "center", paddingLeft: 6, paddingRight: 10 },
  });
