import type { ReportModel, ReportVisit } from "../../types/reportModel";
import type { Instant } from "../../types/time";
import { compareStrings } from "../../utils/collections";
import { formatCsv, type CsvColumns } from "../../utils/formatCsv";
import { formatLatitude, formatLongitude } from "../Geo/formatGeo";
import { countPeople } from "../Headcount/personCounts";
import { formatDate } from "../Time/formatTime";

/** Rewrites "58°48′W" in the form's notation, of which `example` gives the width. */
function toFormAngle(angleText: string, example: string): string {
  return angleText.replace("′", "'").padStart(example.length, "0");
}

function formatGmtTime(instant: Instant): string {
  return instant.slice(11, 16);
}

const COLUMNS: CsvColumns<ReportVisit> = {
  Date: ({ arrivedAt }) => formatDate(arrivedAt.slice(0, 10), "dd-MMM-yy"),
  Site: ({ name }) => name,
  Latitude: ({ site }) => site && toFormAngle(formatLatitude(site.lat, 0), "62°10'S"),
  Longitude: ({ site }) => site && toFormAngle(formatLongitude(site.lon, 0), "058°48'W"),
  "First passenger arrives (GMT)": ({ arrivedAt }) => formatGmtTime(arrivedAt),
  "Last passenger departs (GMT)": ({ departedAt }) => departedAt && formatGmtTime(departedAt),
  Passengers: ({ headcount }) => headcount?.landed.passengerCount,
  Staff: ({ headcount }) => headcount?.landed.staffCount,
  Crew: ({ headcount }) => headcount?.landed.crewCount,
  // The app does not count observers.
  Observers: () => undefined,
  Total: ({ headcount }) => headcount && countPeople(headcount.landed),
  Activities: ({ type }) => (type === "landing" ? "Small Boat Landing" : "Small Boat Cruising"),
};

/** The site visit record of the Antarctic Treaty's Post Visit Report. Its dates and times are in GMT. */
export function formatWorksheetCsv({ landings, cruises }: ReportModel): string {
  const visits = [...landings, ...cruises].sort((first, second) =>
    compareStrings(first.arrivedAt, second.arrivedAt),
  );
  return formatCsv(visits, COLUMNS);
}
