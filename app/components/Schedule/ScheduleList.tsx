import { useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { SPACING } from "../../constants/layout";
import { useServices } from "../../contexts/AppContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useVoyageRecords } from "../../hooks/Voyage/useVoyageRecords";
import { moveScheduleItem } from "../../stores/Schedule/scheduleActions";
import type { ScheduleItem } from "../../types/schedule";
import { ChipButton } from "../Common/ChipButton";
import { Row } from "../Common/Row";
import { ScheduleRow } from "./ScheduleRow";

interface ScheduleListProps {
  items: ScheduleItem[];
  onEdit(item: ScheduleItem): void;
  /** Absent if no other day has items to copy. */
  onCopyDay?(): void;
}

export function ScheduleList({ items, onEdit, onCopyDay }: ScheduleListProps) {
  const { hapticFeedback } = useServices();
  const records = useVoyageRecords();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isReordering, setIsReordering] = useState(false);
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  const move = useAsyncAction(async (itemId: string, index: number) => {
    try {
      await moveScheduleItem(records, itemId, index);
    } catch (error) {
      setFailedMoveCount((count) => count + 1);
      throw error;
    }
    AccessibilityInfo.announceForAccessibility(`Moved to ${index + 1} of ${items.length}`);
  });

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <Row isWrapping gap={8} style={styles.toolbar}>
        {onCopyDay && <ChipButton label="Copy a day" icon="copy" onPress={onCopyDay} />}
        {(items.length > 1 || isReordering) && (
          <ChipButton
            label={isReordering ? "Finish" : "Reorder"}
            icon={isReordering ? "checkmark" : "swap-vertical"}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </Row>
      <Sortable.Grid
        // The grid keeps a dragged order, so a failed move remounts it in the stored order.
        key={failedMoveCount}
        data={items}
        scrollableRef={scrollRef}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => hapticFeedback.playPattern("light")}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) void move.runAction(key, toIndex);
        }}
        renderItem={({ item, index }) => (
          <ScheduleRow
            item={item}
            index={index}
            itemCount={items.length}
            isReordering={isReordering}
            onEdit={onEdit}
            onMove={move.runAction}
          />
        )}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 8 },
  toolbar: { justifyContent: "flex-end", paddingHorizontal: SPACING.gutter, paddingVertical: 6 },
});
