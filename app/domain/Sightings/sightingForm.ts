import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SIGHTING_COUNT,
  sightingDraftSchema,
  type Sighting,
  type SightingDraft,
} from "../../types/sighting";
import type { Instant } from "../../types/time";
import { parseWholeNumber } from "../../utils/parseWholeNumber";
import { formatLengthError } from "../../utils/textSchemas";
import { hasCoordinates } from "../Geo/distance";
import { isWithinFixAge } from "./sightingPosition";

export const COUNT_ERROR = `Count must be 1–${MAX_SIGHTING_COUNT}`;

export function parseSightingCount(countText: string): number | null {
  const count = parseWholeNumber(countText);
  return count !== null && count >= 1 && count <= MAX_SIGHTING_COUNT ? count : null;
}

/** The rules of the Sighting Form. `getLatestInstant` bounds `observedAt`. */
export function buildSightingFormSchema(getLatestInstant: () => Instant) {
  return sightingDraftSchema
    .refine((draft) => draft.isUnknown || draft.speciesId !== null, {
      path: ["speciesId"],
      error: "Choose a species, or Unknown",
    })
    .refine((draft) => !draft.isUnknown || draft.unknownDescription.trim() !== "", {
      path: ["unknownDescription"],
      error: "Describe what you saw",
    })
    .refine((draft) => !draft.isUnknown || draft.unknownDescription.trim().length <= MAX_DESCRIPTION_LENGTH, {
      path: ["unknownDescription"],
      error: formatLengthError("Description", MAX_DESCRIPTION_LENGTH),
    })
    .refine((draft) => parseSightingCount(draft.countText) !== null, {
      path: ["countText"],
      error: COUNT_ERROR,
    })
    .refine((draft) => draft.note.trim().length <= MAX_NOTE_LENGTH, {
      path: ["note"],
      error: formatLengthError("Note", MAX_NOTE_LENGTH),
    })
    .refine(
      ({ observedAt }) => observedAt <= getLatestInstant() || isWithinFixAge(observedAt, getLatestInstant()),
      {
        path: ["observedAt"],
        error: "That time hasn't come yet",
      },
    );
}

export function createDraft({
  unknownDescription,
  ...fields
}: Pick<SightingDraft, "sightingId" | "speciesId" | "observedAt" | "position"> & {
  unknownDescription?: string;
}): SightingDraft {
  return {
    ...fields,
    isUnknown: unknownDescription !== undefined,
    unknownDescription: unknownDescription ?? "",
    countText: "1",
    note: "",
    photos: [],
  };
}

export function toDraft(sighting: Sighting): SightingDraft {
  return {
    sightingId: sighting.id,
    speciesId: sighting.speciesId ?? null,
    isUnknown: sighting.speciesId === undefined,
    unknownDescription: sighting.unknownDescription ?? "",
    countText: String(sighting.count),
    note: sighting.note ?? "",
    observedAt: sighting.observedAt,
    position: hasCoordinates(sighting)
      ? { lat: sighting.lat, lon: sighting.lon, accuracyM: sighting.accuracyM }
      : null,
    photos: sighting.photos,
  };
}

/** Converts a draft that passed the form's schema. */
export function toSightingFields(draft: SightingDraft) {
  return {
    speciesId: draft.speciesId ?? undefined,
    unknownDescription: draft.isUnknown ? draft.unknownDescription.trim() : undefined,
    count: parseSightingCount(draft.countText) ?? NaN,
    note: draft.note.trim() || undefined,
    observedAt: draft.observedAt,
    lat: draft.position?.lat,
    lon: draft.position?.lon,
    accuracyM: draft.position?.accuracyM,
    photos: draft.photos,
  };
}
