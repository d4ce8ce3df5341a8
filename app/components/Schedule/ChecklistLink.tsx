import type { LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { useLandingChecklist } from "../../hooks/Checklist/useLandingChecklists";
import { useStartChecklist } from "../../hooks/Checklist/useStartChecklist";
import type { ScheduleItem } from "../../types/schedule";
import { ItemLink, type ItemLinkProps } from "./ItemLink";

interface ChecklistLinkProps {
  item: ScheduleItem;
}

function describeChecklist(checklist: LandingChecklist | undefined): Omit<ItemLinkProps, "onPress"> {
  if (!checklist) return { icon: "shield-outline", tone: "primary", label: "Start checklist" };
  const { isCompleted, ashoreCount, tickedCount, skippedCount, items } = checklist;
  if (isCompleted) return { icon: "shield-checkmark", tone: "success", label: "Checklist completed" };
  const progress =
    ashoreCount > 0 ? `${ashoreCount} still ashore` : `${tickedCount + skippedCount} of ${items.length}`;
  return { icon: "shield-half", tone: "warning", label: `Checklist · ${progress}` };
}

/** Starts or opens a landing's checklist. A run stays reachable if its item is cancelled or changes type. */
export function ChecklistLink({ item }: ChecklistLinkProps) {
  const checklist = useLandingChecklist(item.id);
  const startChecklist = useStartChecklist();
  const canStart = item.type === "landing" && item.status !== "cancelled";
  if (!checklist && !canStart) return null;
  return <ItemLink {...describeChecklist(checklist)} onPress={() => startChecklist(item)} />;
}
