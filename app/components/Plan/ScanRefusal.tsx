import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import type { ScanProblem } from "../../hooks/Plan/usePlanScanner";
import { Button } from "../Common/Button";
import { EmptyState } from "../Common/EmptyState";
import { ErrorState } from "../Common/ErrorState";

interface ScanRefusalProps {
  problem: ScanProblem;
  onRetry(): void;
}

const ERROR_TEXTS = {
  damaged: {
    title: "This code can't be read",
    message: "It is incomplete or damaged, so nothing has changed. Ask your guide to show it again.",
  },
  newerVersion: {
    title: "Update Iceblink",
    message: "This plan was made by a newer version of the app, so nothing has changed.",
  },
  failed: {
    title: "Couldn't open the plan",
    message: "Nothing has changed. Check that your phone has free space, then try again.",
  },
};

export function ScanRefusal({ problem, onRetry }: ScanRefusalProps) {
  const navigation = useAppNavigation();
  if (problem !== "outdated")
    return <ErrorState {...ERROR_TEXTS[problem]} retryLabel="Scan again" onRetry={onRetry} />;
  return (
    <EmptyState
      speciesId="chinstrap-penguin"
      title="You have a newer plan"
      message="This code is older than the plan on your phone, so nothing has changed."
    >
      <Button label="Keep my plan" icon="checkmark-circle" onPress={navigation.goBack} />
      <Button label="Scan again" variant="neutral" onPress={onRetry} />
    </EmptyState>
  );
}
