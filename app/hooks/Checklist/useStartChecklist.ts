import { useStores } from "../../contexts/AppContext";
import { startChecklistRun } from "../../stores/Checklist/checklistActions";
import type { ScheduleItem } from "../../types/schedule";
import { useAppNavigation } from "../Common/useAppNavigation";
import { useAsyncAction } from "../Common/useAsyncAction";

/** Returns a function that starts or finds the run of a landing, and opens it. */
export function useStartChecklist(): (landing: ScheduleItem) => Promise<void> {
  const stores = useStores();
  const navigation = useAppNavigation();

  return useAsyncAction(async (landing: ScheduleItem) => {
    await startChecklistRun(stores, landing);
    navigation.navigate("ChecklistRun", { runId: landing.id });
  }).runAction;
}
