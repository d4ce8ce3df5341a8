import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useVoyageRecords } from "../../hooks/Voyage/useVoyageRecords";
import { setScheduleItemDone } from "../../stores/Schedule/scheduleActions";
import type { ScheduleItem } from "../../types/schedule";
import { Touchable } from "../Common/Touchable";
import { ItemMarker } from "./ItemMarker";

interface StatusToggleProps {
  item: ScheduleItem;
}

/** Switches between planned and done. A cancellation is undone in the editor, so a stray tap keeps its reason. */
export function StatusToggle({ item }: StatusToggleProps) {
  const records = useVoyageRecords();
  const isDone = item.status === "done";
  const toggle = useAsyncAction(() => setScheduleItemDone(records, item.id, !isDone));
  if (item.status === "cancelled") return <ItemMarker status="cancelled" />;
  return (
    <Touchable
      role="checkbox"
      aria-label={`Done: ${item.title}`}
      aria-checked={isDone}
      haptic="medium"
      onPress={toggle.runAction}
    >
      <ItemMarker status={item.status} />
    </Touchable>
  );
}
