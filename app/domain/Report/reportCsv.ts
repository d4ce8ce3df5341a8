import type { ReportModel } from "../../types/reportModel";
import { indexById } from "../../utils/collections";
import { formatCsv } from "../../utils/formatCsv";
import { toShipDate, toShipTime } from "../Time/shipTime";
import { listChecks } from "./listReportRows";

function formatRunState({ isCompleted }: { isCompleted: boolean }): string {
  return isCompleted ? "completed" : "open";
}

export function formatSpeciesCsv({ species }: ReportModel): string {
  return formatCsv(species, {
    speciesId: (total) => total.speciesId,
    commonName: (total) => total.commonName,
    scientificName: (total) => total.scientificName,
    group: (total) => total.group,
    sightingCount: (total) => total.sightingCount,
    totalCount: (total) => total.totalCount,
  });
}

export function formatSightingsCsv({ sightings, voyage: { utcOffsets } }: ReportModel): string {
  return formatCsv(sightings, {
    id: (sighting) => sighting.id,
    observedAt: (sighting) => sighting.observedAt,
    date: (sighting) => toShipDate(utcOffsets, sighting.observedAt),
    time: (sighting) => toShipTime(utcOffsets, sighting.observedAt),
    speciesId: (sighting) => sighting.speciesId,
    commonName: (sighting) => sighting.commonName,
    scientificName: (sighting) => sighting.scientificName,
    count: (sighting) => sighting.count,
    lat: (sighting) => sighting.lat,
    lon: (sighting) => sighting.lon,
    accuracyM: (sighting) => sighting.accuracyM,
    note: (sighting) => sighting.note,
    loggedBy: (sighting) => sighting.loggedBy,
    guideName: (sighting) => sighting.guideName,
    duplicateOfId: (sighting) => sighting.duplicateOfId,
  });
}

export function formatLandingsCsv({ landings, checklists }: ReportModel): string {
  const checklistsById = indexById(checklists);
  return formatCsv(landings, {
    scheduleItemId: (landing) => landing.id,
    date: (landing) => landing.date,
    site: (landing) => landing.name,
    lat: ({ site }) => site?.lat,
    lon: ({ site }) => site?.lon,
    arrivedAt: (landing) => landing.arrivedAt,
    departedAt: (landing) => landing.departedAt,
    passengersOut: ({ headcount }) => headcount?.landed.passengerCount,
    staffOut: ({ headcount }) => headcount?.landed.staffCount,
    crewOut: ({ headcount }) => headcount?.landed.crewCount,
    passengersBack: ({ headcount }) => headcount?.returned.passengerCount,
    staffBack: ({ headcount }) => headcount?.returned.staffCount,
    crewBack: ({ headcount }) => headcount?.returned.crewCount,
    peakPassengers: ({ headcount }) => headcount?.peakPassengerCount,
    checklistState: ({ id }) => {
      const checklist = checklistsById.get(id);
      return checklist && formatRunState(checklist);
    },
  });
}

export function formatScheduleCsv({ schedule }: ReportModel): string {
  return formatCsv(schedule, {
    scheduleItemId: (activity) => activity.id,
    date: (activity) => activity.date,
    time: (activity) => activity.time,
    endTime: (activity) => activity.endTime,
    title: (activity) => activity.title,
    type: (activity) => activity.type,
    site: (activity) => activity.site?.name,
    status: (activity) => activity.status,
    cancellationReason: (activity) => activity.cancellationReason,
    notes: (activity) => activity.notes,
  });
}

export function formatChecklistsCsv(report: ReportModel): string {
  return formatCsv(listChecks(report), {
    scheduleItemId: ({ checklist }) => checklist.id,
    date: ({ checklist }) => checklist.date,
    site: ({ checklist }) => checklist.name,
    checklistState: ({ checklist }) => formatRunState(checklist),
    check: (check) => check.text,
    required: (check) => String(check.required),
    state: (check) => check.state,
    checkedAt: (check) => check.checkedAt,
    skipReason: (check) => check.skipReason,
    guideName: (check) => check.guideName,
  });
}
