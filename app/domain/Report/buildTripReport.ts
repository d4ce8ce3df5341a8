import { REPORT_FORMAT_VERSION, type ReportModel } from "../../types/reportModel";
import type { ScheduleItem } from "../../types/schedule";
import type { NamedSighting } from "../../types/sighting";
import type { Track } from "../../types/track";
import { indexById, sumValues } from "../../utils/collections";
import { selectLandings } from "../Journey/selectLandings";
import { compareScheduleItems } from "../Schedule/scheduleOrder";
import { findReportWarnings } from "./findReportWarnings";
import { toReportActivity, toReportVisit } from "./reportActivities";
import { locateRuns, toReportChecklist } from "./reportChecklists";
import type { ReportRecords } from "./reportRecords";
import { limitTrackToVoyage, toRouteDay } from "./reportRoute";
import { calculateSpeciesTotals, isIdentified, listReportSightings } from "./reportSightings";

interface ReportSources extends ReportRecords, Pick<ReportModel, "generatedAt" | "recordsDigest"> {
  sightings: readonly NamedSighting[];
  track: Track;
}

export function buildTripReport(sources: ReportSources): ReportModel {
  const { generatedAt, recordsDigest } = sources;
  const { id, name, shipName, startDate, endDate, utcOffsets } = sources.voyage;
  const track = limitTrackToVoyage(sources.track, sources.voyage);

  const sightings = listReportSightings(sources.sightings, sources.voyage);
  const countedSightings = sightings.filter(({ duplicateOfId }) => duplicateOfId === undefined);
  const species = calculateSpeciesTotals(countedSightings);

  const sitesById = indexById(sources.sites);
  const items = [...sources.schedule].sort(compareScheduleItems);
  const schedule = items.map((item) => toReportActivity(item, sitesById));
  const runs = locateRuns(sources, schedule);
  const headcountsByItemId = new Map(runs.map(({ run, headcount }) => [run.scheduleItemId, headcount]));
  const toVisit = (item: ScheduleItem) =>
    toReportVisit(item, headcountsByItemId.get(item.id), sitesById, utcOffsets);
  const landings = selectLandings(items, sources.sites).map(toVisit);
  const unconfirmedVisits = items
    .filter(({ type, status }) => (type === "landing" || type === "zodiac") && status === "planned")
    .map(toVisit)
    .filter(({ arrivedAt }) => arrivedAt <= generatedAt);

  return {
    formatVersion: REPORT_FORMAT_VERSION,
    generatedAt,
    recordsDigest,
    voyage: { id, name, shipName, startDate, endDate, utcOffsets },
    totals: {
      distanceM: track.distanceM,
      excludedDistanceM: sources.track.distanceM - track.distanceM,
      speciesCount: species.filter(isIdentified).length,
      sightingCount: countedSightings.length,
      animalCount: sumValues(species, ({ totalCount }) => totalCount),
      excludedDuplicateCount: sightings.length - countedSightings.length,
    },
    warnings: findReportWarnings({ runs, landings, unconfirmedVisits }),
    landings,
    cruises: items.filter(({ type, status }) => type === "zodiac" && status === "done").map(toVisit),
    checklists: runs.map(toReportChecklist),
    species,
    schedule,
    sightings,
    route: track.days.map(toRouteDay),
  };
}
