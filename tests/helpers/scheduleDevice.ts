import { randomUUID } from "node:crypto";
import { encodePlan } from "../../app/domain/Plan/planFrames";
import { selectDayPlan } from "../../app/domain/Plan/selectDayPlan";
import { selectDayItems } from "../../app/domain/Schedule/scheduleOrder";
import { saveScheduleItem } from "../../app/stores/Schedule/scheduleActions";
import { buildExportPayload } from "../../app/stores/Sync/buildExportPayload";
import { startDeviceWithVoyage } from "./testDevice";

export const PLAN_DATE = "2027-01-09";

const DEFAULT_ITEMS = [
  { time: "07:00", title: "Breakfast", type: "meal" },
  { time: "15:00", endTime: "17:30", title: "Landing", type: "landing" },
  { time: "19:30", title: "Dinner", type: "meal" },
];

export function addItem(device, fields) {
  return saveScheduleItem(device.records, randomUUID(), {
    date: PLAN_DATE,
    type: "other",
    status: "planned",
    ...fields,
  });
}

export async function startDeviceWithSchedule(items = DEFAULT_ITEMS) {
  const device = await startDeviceWithVoyage();
  for (const fields of items) await addItem(device, fields);
  return device;
}

export function getDayItems(device, date = PLAN_DATE) {
  return selectDayItems(device.records.schedule.getState().records, date);
}

export function getDayTitles(device, date = PLAN_DATE) {
  return getDayItems(device, date).map(({ title }) => title);
}

export function getItem(device, title) {
  return getDayItems(device).find((item) => item.title === title);
}

export function editItem(device, title, changes) {
  const item = getItem(device, title);
  return saveScheduleItem(device.records, item.id, { ...item, ...changes });
}

export function issuePlan({ stores, services }) {
  return selectDayPlan(buildExportPayload(stores, "guide", services.clock.getInstant()), PLAN_DATE);
}

export function issueCodes(device) {
  return encodePlan(issuePlan(device));
}
