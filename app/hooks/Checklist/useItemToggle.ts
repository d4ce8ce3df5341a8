import { useOverlays, type Confirmation } from "../../contexts/OverlayContext";
import type { ChecklistItemStatus } from "../../domain/Checklist/getRunStatus";
import { clearChecklistItem, tickChecklistItem } from "../../stores/Checklist/checklistItemActions";
import { useActionContext } from "../Common/useActionContext";
import { useAsyncAction } from "../Common/useAsyncAction";

const BLOCKED_TOAST = {
  title: "The counts differ",
  message: "Record or correct a boat, or skip this check with a reason.",
  isError: true,
};

const CONFIRMATIONS: Record<"ticked" | "skipped", Confirmation> = {
  ticked: {
    title: "Remove this tick?",
    message: "The time it was ticked will be cleared.",
    confirmLabel: "Remove tick",
    cancelLabel: "Keep tick",
    isDestructive: true,
  },
  skipped: {
    title: "Tick this check instead?",
    message: "Its skip reason will be removed.",
    confirmLabel: "Tick check",
    cancelLabel: "Keep reason",
  },
};

/** Returns the press handler of an item. It asks before it discards a tick's time or a skip reason. */
export function useItemToggle(runId: string, item: ChecklistItemStatus): () => Promise<void> {
  const context = useActionContext();
  const { confirmAction, showToast } = useOverlays();

  return useAsyncAction(async () => {
    if (item.isBlocked) return showToast(BLOCKED_TOAST);
    if (item.state !== "open" && !(await confirmAction(CONFIRMATIONS[item.state]))) return;
    const saveItem = item.state === "ticked" ? clearChecklistItem : tickChecklistItem;
    await saveItem(context, { runId, itemId: item.id });
  }).runAction;
}
