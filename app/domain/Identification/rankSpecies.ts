import {
  SIZE_CLASSES,
  type BodyColor,
  type FeatureId,
  type IdentifiableSpecies,
  type IdentificationAnswers,
  type Locality,
  type QuestionId,
  type SizeClass,
  type SpeciesMatch,
  type SpeciesTraits,
} from "../../types/identification";
import { sumValues } from "../../utils/collections";
import { calculateRarityPenalty } from "./localOccurrence";

interface Comparison {
  questionId: QuestionId;
  penalty: number;
  isMismatch: boolean;
}

/** Negative log weights on the scale of `calculateRarityPenalty`: 0.7 halves the odds of a species. */
const PENALTIES = {
  adjacentSize: 1.5,
  distantSize: 5,
  minorColor: 0.4,
  similarColor: 1.2,
  absentColor: 2.5,
  omittedMainColor: 0.6,
  absentFeature: 3.5,
};

/** Colours that observers confuse at a distance or in poor light. */
const SIMILAR_COLORS: Record<BodyColor, BodyColor[]> = {
  black: ["grey", "brown"],
  white: ["cream", "grey"],
  grey: ["black", "white", "brown", "blue"],
  brown: ["black", "grey", "cream"],
  cream: ["white", "brown", "yellow"],
  yellow: ["cream", "orange", "green"],
  orange: ["yellow", "red"],
  red: ["orange"],
  blue: ["grey"],
  green: ["yellow"],
};

function calculateSizePenalty({ sizes }: SpeciesTraits, size: SizeClass): number {
  if (sizes.includes(size)) return 0;
  const sizeIndex = SIZE_CLASSES.indexOf(size);
  const isAdjacent = sizes.some((traitSize) => Math.abs(SIZE_CLASSES.indexOf(traitSize) - sizeIndex) === 1);
  return isAdjacent ? PENALTIES.adjacentSize : PENALTIES.distantSize;
}

function calculateColorPenalty({ mainColors, minorColors }: SpeciesTraits, color: BodyColor): number {
  if (mainColors.includes(color)) return 0;
  if (minorColors.includes(color)) return PENALTIES.minorColor;
  const isSimilar = SIMILAR_COLORS[color].some((similarColor) => mainColors.includes(similarColor));
  return isSimilar ? PENALTIES.similarColor : PENALTIES.absentColor;
}

function compareSize(traits: SpeciesTraits, size: SizeClass): Comparison {
  const penalty = calculateSizePenalty(traits, size);
  return { questionId: "size", penalty, isMismatch: penalty > 0 };
}

function compareColors(traits: SpeciesTraits, colors: BodyColor[]): Comparison {
  const speciesColors = [...traits.mainColors, ...traits.minorColors];
  const omittedCount = traits.mainColors.filter((color) => !colors.includes(color)).length;
  const namedPenalty = sumValues(colors, (color) => calculateColorPenalty(traits, color));
  return {
    questionId: "colors",
    penalty: namedPenalty + omittedCount * PENALTIES.omittedMainColor,
    isMismatch: colors.some((color) => !speciesColors.includes(color)),
  };
}

function compareFeature({ features }: SpeciesTraits, feature: FeatureId): Comparison {
  const isMismatch = !features.includes(feature);
  return { questionId: "feature", penalty: isMismatch ? PENALTIES.absentFeature : 0, isMismatch };
}

function compareAnswers(
  traits: SpeciesTraits,
  { size, colors, feature }: IdentificationAnswers,
): Comparison[] {
  return [
    size && compareSize(traits, size),
    colors?.length ? compareColors(traits, colors) : undefined,
    feature && compareFeature(traits, feature),
  ].filter((comparison) => comparison !== undefined);
}

/** Returns every species of `answers.kind`, the best match first. Any other answer only changes the order. */
export function rankSpecies(
  catalog: readonly IdentifiableSpecies[],
  answers: IdentificationAnswers,
  locality: Locality,
): SpeciesMatch[] {
  return catalog
    .filter(({ traits }) => !answers.kind || traits.kind === answers.kind)
    .map((species) => {
      const comparisons = compareAnswers(species.traits, answers);
      return {
        species,
        mismatches: comparisons.filter(({ isMismatch }) => isMismatch).map(({ questionId }) => questionId),
        penalty: calculateRarityPenalty(species, locality) + sumValues(comparisons, ({ penalty }) => penalty),
      };
    })
    .sort(
      (first, second) =>
        first.penalty - second.penalty || first.species.encounterRank - second.species.encounterRank,
    );
}
