import { useOverlays, type Confirmation } from "../../contexts/OverlayContext";
import type { ChecklistRunStatus } from "../../domain/Checklist/getRunStatus";
import { useActionContext } from "../../hooks/Common/useActionContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { completeChecklistRun, reopenChecklistRun } from "../../stores/Checklist/checklistActions";
import { formatCount } from "../../utils/formatText";
import { Button } from "../Common/Button";

interface CompletionButtonProps {
  status: ChecklistRunStatus;
}

const REOPEN_CONFIRMATION: Confirmation = {
  title: "Reopen this checklist?",
  message: "Its ticks and headcount are kept. It counts as unfinished until you complete it again.",
  confirmLabel: "Reopen checklist",
};

/** Completes an open run, or reopens a completed one. */
export function CompletionButton({
  status: { run, isCompleted, canComplete, openRequiredCount },
}: CompletionButtonProps) {
  const context = useActionContext();
  const { confirmAction } = useOverlays();
  const completion = useAsyncAction(async () => {
    await completeChecklistRun(context, run.id);
    context.services.hapticFeedback.playPattern("success");
  });
  const reopening = useAsyncAction(async () => {
    if (await confirmAction(REOPEN_CONFIRMATION)) await reopenChecklistRun(context, run.id);
  });

  if (isCompleted)
    return <Button label="Reopen" icon="lock-open" variant="neutral" onPress={reopening.runAction} />;
  return (
    <Button
      label={canComplete ? "Complete" : `Complete · ${formatCount(openRequiredCount, "check")} left`}
      icon={canComplete ? "checkmark-circle" : undefined}
      isDisabled={!canComplete}
      isBusy={completion.isRunning}
      onPress={completion.runAction}
    />
  );
}
