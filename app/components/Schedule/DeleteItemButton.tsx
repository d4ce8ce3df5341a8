import { useOverlays, type Confirmation } from "../../contexts/OverlayContext";
import type { LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { useLandingChecklist } from "../../hooks/Checklist/useLandingChecklists";
import { useActionContext } from "../../hooks/Common/useActionContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { deleteScheduleItem } from "../../stores/Schedule/deleteScheduleItem";
import type { ScheduleItem } from "../../types/schedule";
import { formatCount } from "../../utils/formatText";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";

interface DeleteItemButtonProps {
  item: ScheduleItem;
  onDeleted(): void;
}

function buildConfirmation({ title }: ScheduleItem, checklist: LandingChecklist | undefined): Confirmation {
  if (!checklist) {
    return {
      title: "Delete this item?",
      message: `“${title}” will be removed from the schedule and the trip report.`,
      confirmLabel: "Delete",
    };
  }
  const { tickedCount, headcount, ashoreCount } = checklist;
  const headcountText = headcount.entries.length > 0 ? " and a headcount" : "";
  const contents = formatCount(tickedCount, "tick") + headcountText;
  return {
    title: "Delete its checklist too?",
    message: `The checklist of “${title}” (${contents}) will be deleted with it. To keep the checklist, mark the item as cancelled instead.`,
    content: ashoreCount > 0 && (
      <Banner title={`${formatCount(ashoreCount, "person", "people")} still ashore`} />
    ),
    confirmLabel: "Delete both",
  };
}

export function DeleteItemButton({ item, onDeleted }: DeleteItemButtonProps) {
  const context = useActionContext();
  const { confirmAction } = useOverlays();
  const checklist = useLandingChecklist(item.id);
  const deletion = useAsyncAction(async () => {
    const confirmation = { ...buildConfirmation(item, checklist), cancelLabel: "Keep", isDestructive: true };
    if (!(await confirmAction(confirmation))) return;
    await deleteScheduleItem(context, item.id);
    onDeleted();
  });

  if (checklist?.isCompleted) {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed"
        title="This item has a completed checklist"
        message="To delete the item, reopen its checklist first."
      />
    );
  }
  return <Button label="Delete item" variant="dangerOutlined" icon="trash" onPress={deletion.runAction} />;
}
