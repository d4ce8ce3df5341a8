import type { LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { formatRecentTime } from "../../domain/Time/formatTime";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import { useVoyageRecords } from "../../hooks/Voyage/useVoyageRecords";
import { setScheduleItemDone } from "../../stores/Schedule/scheduleActions";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";

interface RunStateBannerProps {
  checklist: LandingChecklist;
}

/** Renders nothing for an ordinary open run. */
export function RunStateBanner({ checklist: { run, landing, isCompleted } }: RunStateBannerProps) {
  const records = useVoyageRecords();
  const { utcOffsets, now } = useShipTime();
  const markDone = useAsyncAction(() => setScheduleItemDone(records, run.scheduleItemId, true));

  if (isCompleted) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        title={
          run.completedAt ? `Completed at ${formatRecentTime(utcOffsets, run.completedAt, now)}` : "Completed"
        }
        message="Reopen it to make changes."
      >
        {landing?.status === "planned" && (
          <Button label="Mark landing as done" variant="neutral" onPress={markDone.runAction} />
        )}
      </Banner>
    );
  }
  if (run.state === "completed") {
    return (
      <Banner
        title="Open again"
        message="A change from another phone left a check unfinished. Review it, then complete the checklist again."
      />
    );
  }
  if (landing?.status !== "cancelled") return null;
  return (
    <Banner
      tone="neutral"
      icon="close-circle"
      title="This landing was cancelled"
      message={landing.cancellationReason}
    />
  );
}
