import type { LandingSite } from "./landingSite";
import type { Species, SpeciesRegion } from "./species";

export const SPECIES_KINDS = ["penguin", "bird", "seal", "whale", "fish", "invertebrate", "plant"] as const;
/** What a newcomer would call the species. Unlike `SpeciesGroup`, "bird" includes ducks and land birds. */
export type SpeciesKind = (typeof SPECIES_KINDS)[number];

/** In ascending order. A size is relative to its kind, which offers a contiguous range of these. */
export const SIZE_CLASSES = ["tiny", "small", "medium", "large", "huge"] as const;
export type SizeClass = (typeof SIZE_CLASSES)[number];

export const BODY_COLORS = [
  "black",
  "white",
  "grey",
  "brown",
  "cream",
  "yellow",
  "orange",
  "red",
  "blue",
  "green",
] as const;
export type BodyColor = (typeof BODY_COLORS)[number];

export type FeatureId =
  | "yellowCrest"
  | "earPatch"
  | "whiteEyePatch"
  | "whiteFace"
  | "plainHead"
  | "chestBands"
  | "longWings"
  | "heavyPaleBill"
  | "redBill"
  | "yellowBill"
  | "whiteWingPatches"
  | "darkWingM"
  | "whiteRump"
  | "darkCap"
  | "longNeck"
  | "allWhite"
  | "allDark"
  | "stubbyWings"
  | "duckShape"
  | "landBird"
  | "earFlaps"
  | "spottedCoat"
  | "plainCoat"
  | "largeHead"
  | "trunk"
  | "mane"
  | "longFlippers"
  | "tallFin"
  | "smallRearFin"
  | "noFin"
  | "whitePatches"
  | "bluntHead"
  | "longBeak"
  | "broadHead"
  | "longSnout"
  | "silveryBody"
  | "blotchedBody"
  | "shrimpShape"
  | "transparentBody"
  | "starShape"
  | "shellOrSpines"
  | "walkingLegs"
  | "wormShape"
  | "seaweed"
  | "grass"
  | "growsOnRock"
  | "colorsSnow";

/** A skipped question leaves its answer absent. `size` and `feature` are among the options of `kind`. */
export interface IdentificationAnswers {
  kind?: SpeciesKind;
  size?: SizeClass;
  /** At most `MAX_COLOR_COUNT`, in any order. */
  colors?: BodyColor[];
  feature?: FeatureId;
}

export interface AnswerOption<Value extends string> {
  value: Value;
  label: string;
  hint?: string;
}

export interface KindQuestions {
  label: string;
  sizes: AnswerOption<SizeClass>[];
  features: AnswerOption<FeatureId>[];
}

export type QuestionId = keyof IdentificationAnswers;

export interface SpeciesTraits {
  kind: SpeciesKind;
  /** More than one where the species spans a class boundary. */
  sizes: SizeClass[];
  /** The colours that an observer is expected to name. */
  mainColors: BodyColor[];
  /** Colours of small parts, of the other sex or young, or in other light. */
  minorColors: BodyColor[];
  features: FeatureId[];
}

export type IdentifiableSpecies = Species & { traits: SpeciesTraits };

/** Where the observer is. Both fields are absent without a position. */
export interface Locality {
  region?: SpeciesRegion;
  site?: Pick<LandingSite, "name" | "breedingSpeciesIds">;
}

export interface SpeciesMatch {
  species: Species;
  /** The questions whose answers the species does not fit. */
  mismatches: QuestionId[];
}
