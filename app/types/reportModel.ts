import type { PersonCounts } from "./checklist";
import type { LandingSite } from "./landingSite";
import type { ScheduleItem } from "./schedule";
import type { Sighting } from "./sighting";
import type { SpeciesGroup } from "./species";
import type { CalendarDate, Instant, TimeOfDay } from "./time";
import type { TrackDay } from "./track";
import type { Voyage } from "./voyage";

export const REPORT_FORMAT_VERSION = 1;

export interface RouteDay extends Omit<TrackDay, "segments"> {
  /** Simplified for drawing. */
  lines: { isEstimated: boolean; positions: [lat: number, lon: number][] }[];
}

export interface ReportActivity extends Pick<
  ScheduleItem,
  "id" | "date" | "time" | "endTime" | "title" | "type" | "status" | "notes" | "cancellationReason"
> {
  site?: Pick<LandingSite, "id" | "name" | "lat" | "lon" | "maxVisitorsAshore">;
  /** The site's name, or `title` if the item has no site. */
  name: string;
}

export interface ReportHeadcount {
  landed: PersonCounts;
  returned: PersonCounts;
  peakPassengerCount: number;
  isBalanced: boolean;
}

/** A landing or a Zodiac cruise that took place. */
export interface ReportVisit extends ReportActivity {
  /** From the headcount where it has the time, otherwise from the schedule. */
  arrivedAt: Instant;
  departedAt?: Instant;
  headcount?: ReportHeadcount;
}

interface ReportCheck {
  id: string;
  text: string;
  required: boolean;
  state: "ticked" | "skipped" | "open";
  checkedAt?: Instant;
  skipReason?: string;
  guideName?: string;
}

export interface ReportChecklist {
  /** The run's id, which equals its schedule item's. */
  id: string;
  date: CalendarDate;
  /** Absent if the schedule item was deleted. */
  time?: TimeOfDay;
  name: string;
  isCompleted: boolean;
  tickedCount: number;
  skippedCount: number;
  openRequiredCount: number;
  checks: ReportCheck[];
}

export interface ReportWarning extends Pick<ReportChecklist, "date" | "name"> {
  kind:
    | "headcountMismatch"
    | "openChecklist"
    | "repeatedChecklist"
    | "visitorLimit"
    | "guideRatio"
    | "missingChecklist"
    | "unconfirmedVisit";
  title: string;
  message: string;
  /** The checklist run to correct. Without it, the correction is in the schedule. */
  runId?: string;
}

interface ReportTaxon {
  speciesId?: string;
  /** The description, for an unidentified sighting. */
  commonName: string;
  scientificName?: string;
  group?: SpeciesGroup;
}

export interface SpeciesTotal extends ReportTaxon {
  sightingCount: number;
  totalCount: number;
}

export interface ReportSighting
  extends
    ReportTaxon,
    Pick<
      Sighting,
      "id" | "observedAt" | "count" | "lat" | "lon" | "accuracyM" | "note" | "loggedBy" | "guideName"
    > {
  /** Set only if the totals exclude this sighting: the id of the one that counts in its place. */
  duplicateOfId?: string;
}

/** The snapshot that feeds the screen, the PDF and the zip. It is also the format of report.json. */
export interface ReportModel {
  formatVersion: typeof REPORT_FORMAT_VERSION;
  generatedAt: Instant;
  /** Identifies the versions of the records that the report was built from. */
  recordsDigest: string;
  voyage: Pick<Voyage, "id" | "name" | "shipName" | "startDate" | "endDate" | "utcOffsets">;
  totals: {
    distanceM: number;
    /** The track outside the voyage's dates. */
    excludedDistanceM: number;
    speciesCount: number;
    sightingCount: number;
    animalCount: number;
    excludedDuplicateCount: number;
  };
  warnings: ReportWarning[];
  landings: ReportVisit[];
  cruises: ReportVisit[];
  checklists: ReportChecklist[];
  species: SpeciesTotal[];
  schedule: ReportActivity[];
  sightings: ReportSighting[];
  route: RouteDay[];
}
