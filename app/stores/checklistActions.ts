import { BUNDLED_SITES } from "../content/bundledSites";
import { selectChecklistTemplate } from "../content/checklistTemplates";
import { applySiteEdits } from "../domain/Sites/applySiteEdits";
import type { ScheduleItem } from "../types/schedule";
import type { Stores } from "./createStores";

/** Creates the run of `landing` from its site's template, unless it exists. The run's id is `landing.id`. */
export function startChecklistRun(stores: Stores, landing: ScheduleItem): Promise<void> {
  const { voyageId, checklistRuns } = stores.voyages.getState().activeRecords;
  const sites = applySiteEdits(BUNDLED_SITES, stores.siteEdits.getState().records);
  const { id: templateId, items } = selectChecklistTemplate(
    sites.find(({ id }) => id === landing.landingSiteId),
  );
  return checklistRuns.saveRecords(() => {
    if (checklistRuns.getRecord(landing.id)) return [];
    return [{ id: landing.id, voyageId, scheduleItemId: landing.id, templateId, items, state: "open" }];
  });
}
