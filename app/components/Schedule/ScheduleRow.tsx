import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { TOUCH_TARGETS } from "../../constants/layout";
import { SCHEDULE_TYPE_LABELS } from "../../constants/scheduleLabels";
import { formatCancellation, formatEndTime } from "../../domain/Schedule/scheduleText";
import type { ScheduleItem } from "../../types/schedule";
import { joinParts } from "../../utils/formatText";
import { ChipButton } from "../Common/ChipButton";
import { Icon } from "../Common/Icon";
import { Row } from "../Common/Row";
import { Touchable } from "../Common/Touchable";
import { ChecklistLink } from "./ChecklistLink";
import { ItemSummary } from "./ItemSummary";
import { SiteLink } from "./SiteLink";
import { StatusToggle } from "./StatusToggle";
import { TimetableRow } from "./TimetableRow";

interface ScheduleRowProps {
  item: ScheduleItem;
  index: number;
  itemCount: number;
  /** Shows the move buttons in place of the links. */
  isReordering: boolean;
  onEdit(item: ScheduleItem): void;
  onMove(itemId: string, index: number): void;
}

const MOVES = [
  { name: "up", buttonLabel: "Up", icon: "arrow-up", offset: -1 },
  { name: "down", buttonLabel: "Down", icon: "arrow-down", offset: 1 },
] as const;

export function ScheduleRow({ item, index, itemCount, isReordering, onEdit, onMove }: ScheduleRowProps) {
  const moves = MOVES.filter(({ offset }) => index + offset >= 0 && index + offset < itemCount);

  function applyMove(moveName: string) {
    const move = moves.find(({ name }) => name === moveName);
    if (move) onMove(item.id, index + move.offset);
  }

  return (
    <TimetableRow marker={<StatusToggle item={item} />} isLast={index === itemCount - 1}>
      <View style={styles.header}>
        <Touchable
          aria-label={`Edit ${item.time} ${item.title}`}
          accessibilityHint={joinParts(formatCancellation(item), formatEndTime(item), item.notes)}
          accessibilityActions={moves.map(({ name }) => ({ name, label: `Move ${name}` }))}
          onAccessibilityAction={({ nativeEvent }) => applyMove(nativeEvent.actionName)}
          onPress={() => onEdit(item)}
          style={styles.summary}
        >
          <ItemSummary item={item} tag={item.type === "other" ? "" : SCHEDULE_TYPE_LABELS[item.type]} />
        </Touchable>
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="reorder-three" size={26} color="placeholder" />
          </View>
        </Sortable.Handle>
      </View>
      {isReordering ? (
        <Row isWrapping gap={8} style={styles.moves}>
          {moves.map(({ name, buttonLabel, icon }) => (
            <ChipButton
              key={name}
              label={buttonLabel}
              accessibleLabel={`Move ${item.title} ${name}`}
              icon={icon}
              onPress={() => applyMove(name)}
            />
          ))}
        </Row>
      ) : (
        <>
          <SiteLink siteId={item.landingSiteId} />
          <ChecklistLink item={item} />
        </>
      )}
    </TimetableRow>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start" },
  summary: { flex: 1, marginRight: -14 },
  handle: {
    width: TOUCH_TARGETS.standard,
    height: TOUCH_TARGETS.gloved,
    alignItems: "center",
    justifyContent: "center",
  },
  moves: { paddingHorizontal: 14, paddingBottom: 6, marginTop: -6 },
});
