import type { LandingSite } from "../../types/landingSite";
import type { ScheduleItem } from "../../types/schedule";
import type { CalendarDate } from "../../types/time";
import { compareStrings, indexById } from "../../utils/collections";
import { countPeople } from "../Headcount/personCounts";
import { compareScheduleItems } from "../Schedule/scheduleOrder";
import { addDays } from "../Time/calendar";
import { formatShortDate } from "../Time/formatTime";
import type { ChecklistRunStatus } from "./getRunStatus";

/** A run with its landing and site. */
export interface LandingChecklist extends ChecklistRunStatus {
  /** Undefined if the schedule item was deleted. */
  landing?: ScheduleItem;
  site?: LandingSite;
  name: string;
  /** 0 for a completed run, where a skip reason explains any difference. */
  ashoreCount: number;
}

function getSortKey({ landing, run }: LandingChecklist): string {
  return landing ? `${landing.date}T${landing.time}` : run.createdAt;
}

/** Latest landing first. */
export function buildLandingChecklists(
  statuses: readonly ChecklistRunStatus[],
  scheduleItems: readonly ScheduleItem[],
  sites: readonly LandingSite[],
): LandingChecklist[] {
  const itemsById = indexById(scheduleItems);
  return statuses
    .map((status) => {
      const landing = itemsById.get(status.run.scheduleItemId);
      const site = sites.find(({ id }) => id === landing?.landingSiteId);
      const ashoreCount = status.isCompleted ? 0 : countPeople(status.headcount.stillAshore);
      return { ...status, landing, site, ashoreCount, name: site?.name ?? landing?.title ?? "Landing" };
    })
    .sort((first, second) => compareStrings(getSortKey(second), getSortKey(first)));
}

/** The incomplete run of a cancelled or deleted landing is open only while someone is ashore. */
export function isChecklistOpen({ isCompleted, landing, ashoreCount }: LandingChecklist): boolean {
  if (isCompleted) return false;
  return ashoreCount > 0 || (landing !== undefined && landing.status !== "cancelled");
}

/** Returns the landings that are not cancelled and have no run, in schedule order. */
export function selectLandingsWithoutRun(
  scheduleItems: readonly ScheduleItem[],
  checklists: readonly LandingChecklist[],
): ScheduleItem[] {
  const startedIds = new Set(checklists.map(({ run }) => run.scheduleItemId));
  return scheduleItems
    .filter(({ id, type, status }) => type === "landing" && status !== "cancelled" && !startedIds.has(id))
    .sort(compareScheduleItems);
}

/** "Today 15:00", "Tomorrow 09:00" or "Fri 8 Jan 09:00". */
export function formatLandingTime(landing: ScheduleItem | undefined, today: CalendarDate): string {
  if (!landing) return "Removed from the schedule";
  if (landing.date === today) return `Today ${landing.time}`;
  if (landing.date === addDays(today, 1)) return `Tomorrow ${landing.time}`;
  return `${formatShortDate(landing.date)} ${landing.time}`;
}
