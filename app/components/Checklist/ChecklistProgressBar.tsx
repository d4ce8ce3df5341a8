import type { ChecklistRunStatus } from "../../domain/Checklist/getRunStatus";
import { ProgressBar } from "../Common/ProgressBar";

interface ChecklistProgressBarProps {
  status: ChecklistRunStatus;
}

export function ChecklistProgressBar({ status }: ChecklistProgressBarProps) {
  const fraction = status.canComplete ? 1 : 1 - status.openRequiredCount / status.requiredCount;
  return <ProgressBar label="Required checks done" fraction={fraction} />;
}
