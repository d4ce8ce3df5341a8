import { randomUUID } from "node:crypto";
import { startLockedDevice } from "../../../tests/helpers/guideDevice";
import {
  addItem,
  editItem,
  getDayTitles,
  getItem,
  issuePlan,
  PLAN_DATE,
  startDeviceWithSchedule,
} from "../../../tests/helpers/scheduleDevice";
import { logSighting } from "../../../tests/helpers/sightingRecords";
import { restartDevice, startDevice, startDeviceWithVoyage } from "../../../tests/helpers/testDevice";
import { HOUR_MS } from "../../constants/units";
import { BUNDLED_SITES } from "../../content/bundledSites";
import { countEntries } from "../../domain/Sync/syncRecords";
import { UNOBSERVED_TASK } from "../../services/Files/taskControl";
import { deleteScheduleItem } from "../Schedule/deleteScheduleItem";
import { saveSite } from "../Sites/siteActions";
import { preparePlanImport } from "./preparePlanImport";

let guide;
let traveller;

beforeEach(async () => {
  guide = await startDeviceWithSchedule();
  traveller = await startDevice();
});

function preparePlan(plan) {
  return preparePlanImport(traveller.services.fileStorage, traveller.stores, plan);
}

async function importPlan(plan) {
  const { applyImport, defaultOptions } = await preparePlan(plan);
  await applyImport(defaultOptions, UNOBSERVED_TASK);
}

function getIssueTime() {
  return traveller.records.planIssueTimes.getState().value?.[PLAN_DATE];
}

/** Returns the plans from before and after an edit and a deletion. */
async function reviseSchedule() {
  const olderPlan = issuePlan(guide);
  guide.services.clock.advanceTime(HOUR_MS);
  await editItem(guide, "Dinner", { title: "Barbecue" });
  await deleteScheduleItem(guide, getItem(guide, "Landing").id);
  return { olderPlan, newerPlan: issuePlan(guide) };
}

it("joins a traveller who has no voyage", async () => {
  await importPlan(issuePlan(guide));

  expect(traveller.voyage).toMatchObject({ name: guide.voyage.name, utcOffsets: guide.voyage.utcOffsets });
  expect(getDayTitles(traveller)).toEqual(["Breakfast", "Landing", "Dinner"]);
});

it("adds the plan to the traveller's own voyage", async () => {
  traveller = await startDeviceWithVoyage({ name: "My trip" });

  await importPlan(issuePlan(guide));

  expect(traveller.voyage.name).toBe("My trip");
  expect(getDayTitles(traveller)).toHaveLength(3);
});

it("holds no sighting, no other day and no unused site", async () => {
  await logSighting(guide, { loggedBy: "guide" });
  await addItem(guide, { date: "2027-01-10", time: "09:00", title: "Surprise" });
  await saveSite(guide.stores, randomUUID(), BUNDLED_SITES[0]);

  expect(countEntries(issuePlan(guide).payload.records)).toBe(3);
});

it("carries a site that the guide added for the day", async () => {
  const landingSiteId = randomUUID();
  await saveSite(guide.stores, landingSiteId, { ...BUNDLED_SITES[0], name: "Hidden Cove", bundled: false });
  await editItem(guide, "Landing", { landingSiteId });

  await importPlan(issuePlan(guide));

  expect(traveller.stores.siteEdits.getRecord(landingSiteId).name).toBe("Hidden Cove");
});

it("keeps the issue time after a restart", async () => {
  const plan = issuePlan(guide);
  await importPlan(plan);

  traveller = await restartDevice(traveller);

  expect(getIssueTime()).toBe(plan.payload.exportedAt);
});

it("applies a newer plan's edits and deletions", async () => {
  const { olderPlan, newerPlan } = await reviseSchedule();
  await importPlan(olderPlan);

  await importPlan(newerPlan);

  expect(getDayTitles(traveller)).toEqual(["Breakfast", "Barbecue"]);
});

it("reports an older plan as outdated", async () => {
  const { olderPlan, newerPlan } = await reviseSchedule();
  await importPlan(newerPlan);

  expect((await preparePlan(olderPlan)).isOutdated).toBe(true);
});

it("reports old records as outdated even if their code was issued later", async () => {
  const { olderPlan, newerPlan } = await reviseSchedule();
  await importPlan(newerPlan);
  const payload = { ...olderPlan.payload, exportedAt: "2027-01-10T00:00:00.000Z" };

  expect((await preparePlan({ ...olderPlan, payload })).isOutdated).toBe(true);
});

it("changes nothing if an older plan is applied", async () => {
  const { olderPlan, newerPlan } = await reviseSchedule();
  await importPlan(newerPlan);

  await importPlan(olderPlan);

  expect(getDayTitles(traveller)).toEqual(["Breakfast", "Barbecue"]);
  expect(getIssueTime()).toBe(newerPlan.payload.exportedAt);
});

it("previews nothing new for the same plan (R13)", async () => {
  const plan = issuePlan(guide);
  await importPlan(plan);

  const { isOutdated, previewImport, defaultOptions } = await preparePlan(plan);

  expect(isOutdated).toBe(false);
  expect(previewImport(defaultOptions).hasChanges).toBe(false);
});

it("records no issue time while locked guide mode withholds the schedule", async () => {
  traveller = await startLockedDevice();

  await importPlan(issuePlan(guide));

  expect(getIssueTime()).toBeUndefined();
});
