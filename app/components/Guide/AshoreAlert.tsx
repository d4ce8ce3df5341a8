import type { LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { formatPersonCounts } from "../../domain/Headcount/formatHeadcount";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";

interface AshoreAlertProps {
  checklist: LandingChecklist;
}

/** Renders nothing if nobody is ashore. */
export function AshoreAlert({ checklist: { run, name, headcount, ashoreCount } }: AshoreAlertProps) {
  const navigation = useAppNavigation();
  if (ashoreCount === 0) return null;
  return (
    <Banner
      icon="people"
      title={`${ashoreCount} still ashore · ${name}`}
      message={formatPersonCounts(headcount.stillAshore)}
    >
      <Button
        label="Open headcount"
        variant="neutral"
        onPress={() => navigation.navigate("ChecklistRun", { runId: run.id })}
      />
    </Banner>
  );
}
