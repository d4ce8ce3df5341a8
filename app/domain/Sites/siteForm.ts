import { z } from "zod";
import {
  MAX_SITE_NAME_LENGTH,
  MAX_SITE_TEXT_LENGTH,
  SITE_REGIONS,
  type LandingSite,
  type SiteLimit,
  type SiteRegion,
} from "../../types/landingSite";
import { parseWholeNumber } from "../../utils/parseWholeNumber";
import { buildRequiredTextSchema, buildTextSchema } from "../../utils/textSchemas";
import {
  COORDINATE_AXES,
  formatCoordinateInput,
  parseCoordinate,
  type CoordinateAxis,
  type CoordinateProblem,
} from "../Geo/parseCoordinate";

const MAX_LIMIT = 9999;
const LIMIT_ERROR = `Limit must be 1–${MAX_LIMIT}, or empty if unknown`;

function describeCoordinateProblem(problem: CoordinateProblem, axis: CoordinateAxis): string {
  const { name, maxDegrees, negative, positive, example } = COORDINATE_AXES[axis];
  const messages = {
    unreadable: `Enter one ${name.toLowerCase()}, such as ${example}`,
    wrongAxis: `${name} must be ${negative} or ${positive}`,
    conflictingSign: `The sign and the letter disagree: minus means ${negative}`,
    minutesOutOfRange: "Minutes and seconds must be below 60",
    degreesOutOfRange: `${name} must be at most ${maxDegrees}°`,
    missingHemisphere: `Did you mean ${axis === "lat" ? "south" : "west"}?`,
  };
  return messages[problem];
}

function buildCoordinateSchema(axis: CoordinateAxis) {
  return z.string().transform((text, context) => {
    const result = parseCoordinate(text, axis);
    if (!result.problem) return result.degrees;
    context.addIssue({ code: "custom", message: describeCoordinateProblem(result.problem, axis) });
    return z.NEVER;
  });
}

const limitSchema = z
  .string()
  .transform((text) => (text.trim() === "" ? undefined : (parseWholeNumber(text) ?? 0)))
  .pipe(z.number().min(1, LIMIT_ERROR).max(MAX_LIMIT, LIMIT_ERROR).optional());

export const siteFormSchema = z.object({
  name: buildRequiredTextSchema("Name", MAX_SITE_NAME_LENGTH),
  region: z.enum(SITE_REGIONS),
  lat: buildCoordinateSchema("lat"),
  lon: buildCoordinateSchema("lon"),
  notes: buildTextSchema("Notes", MAX_SITE_TEXT_LENGTH),
  hazards: buildTextSchema("Hazards", MAX_SITE_TEXT_LENGTH),
  rules: buildTextSchema("Visit rules", MAX_SITE_TEXT_LENGTH),
  maxVisitorsAshore: limitSchema,
  maxShipPassengers: limitSchema,
  maxShipsPerDay: limitSchema,
});
export type SiteFormInput = z.input<typeof siteFormSchema>;
export type SiteFormOutput = z.output<typeof siteFormSchema>;

export function toSiteFormInput(
  site: LandingSite | undefined,
  defaultRegion: SiteRegion = "Antarctic Peninsula",
): SiteFormInput {
  return {
    name: site?.name ?? "",
    region: site?.region ?? defaultRegion,
    lat: site ? formatCoordinateInput(site.lat, "lat") : "",
    lon: site ? formatCoordinateInput(site.lon, "lon") : "",
    notes: site?.notes ?? "",
    hazards: site?.hazards ?? "",
    rules: site?.rules ?? "",
    maxVisitorsAshore: String(site?.maxVisitorsAshore?.value ?? ""),
    maxShipPassengers: String(site?.maxShipPassengers?.value ?? ""),
    maxShipsPerDay: String(site?.maxShipsPerDay?.value ?? ""),
  };
}

/** An unchanged limit keeps the year of its source; a changed one is dated `year`. */
function toLimit(
  value: number | undefined,
  previous: SiteLimit | undefined,
  year: number,
): SiteLimit | undefined {
  if (value === undefined) return undefined;
  return value === previous?.value ? previous : { value, year };
}

/** Applies `values` to `site`, or builds an added site if `site` is undefined. */
export function toSiteContent(
  values: SiteFormOutput,
  site: LandingSite | undefined,
  year: number,
): Omit<LandingSite, "id"> {
  const baseSite = site ?? {
    alternateNames: [],
    breedingSpeciesIds: [],
    hasSiteGuideline: false,
    bundled: false,
  };
  return {
    ...baseSite,
    ...values,
    hazards: values.hazards || undefined,
    rules: values.rules || undefined,
    maxVisitorsAshore: toLimit(values.maxVisitorsAshore, site?.maxVisitorsAshore, year),
    maxShipPassengers: toLimit(values.maxShipPassengers, site?.maxShipPassengers, year),
    maxShipsPerDay: toLimit(values.maxShipsPerDay, site?.maxShipsPerDay, year),
    edited: baseSite.bundled,
  };
}
