import type { LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import type { IconName } from "../Common/Icon";
import { SectionTitle } from "../Common/SectionTitle";
import { ChecklistCard } from "./ChecklistCard";

interface ChecklistSectionProps {
  icon: IconName;
  title: string;
  checklists: readonly LandingChecklist[];
}

/** Renders nothing if `checklists` is empty. */
export function ChecklistSection({ icon, title, checklists }: ChecklistSectionProps) {
  const { today } = useShipTime();
  if (checklists.length === 0) return null;
  return (
    <>
      <SectionTitle icon={icon} title={title} />
      {checklists.map((checklist) => (
        <ChecklistCard key={checklist.run.id} checklist={checklist} today={today} />
      ))}
    </>
  );
}
