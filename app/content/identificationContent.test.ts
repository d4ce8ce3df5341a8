import { BODY_COLORS, SPECIES_KINDS } from "../types/identification";
import { IDENTIFIABLE_SPECIES } from "./identifiableSpecies";
import { FEATURE_EXAMPLES, KIND_EXAMPLES, SIZE_EXAMPLES } from "./identificationExamples";
import { KIND_QUESTIONS } from "./identificationQuestions";
import { SPECIES_CATALOG } from "./speciesCatalog";
import speciesTraits from "./speciesTraits.json";

const getValues = (options) => options.map(({ value }) => value);
const isNonEmptySubset = (values, allowedValues) =>
  values.length > 0 && values.every((value) => allowedValues.includes(value));

function findInvalidIds(isValid) {
  return IDENTIFIABLE_SPECIES.filter(({ traits }) => !isValid(traits)).map(({ id }) => id);
}

describe("species traits", () => {
  it("cover the catalogue", () => {
    expect(Object.keys(speciesTraits).sort()).toEqual(SPECIES_CATALOG.map(({ id }) => id).sort());
  });

  it.each(["sizes", "features"])("have only %s that their kind offers", (field) => {
    expect(
      findInvalidIds((traits) =>
        isNonEmptySubset(traits[field], getValues(KIND_QUESTIONS[traits.kind][field])),
      ),
    ).toEqual([]);
  });

  it("have only offered colours", () => {
    expect(
      findInvalidIds(({ mainColors, minorColors }) =>
        isNonEmptySubset([...mainColors, ...minorColors], BODY_COLORS),
      ),
    ).toEqual([]);
  });
});

describe.each(SPECIES_KINDS)("the examples of kind %s", (kind) => {
  const { sizes, features } = KIND_QUESTIONS[kind];

  it("show a species of that kind", () => {
    expect(speciesTraits[KIND_EXAMPLES[kind]].kind).toBe(kind);
  });

  it("show each size with a species of that size", () => {
    expect(
      getValues(sizes).filter((size) => !speciesTraits[SIZE_EXAMPLES[kind][size]].sizes.includes(size)),
    ).toEqual([]);
  });

  it("show each feature with a species that has it", () => {
    const invalidFeatures = getValues(features).filter(
      (feature) => !speciesTraits[FEATURE_EXAMPLES[feature].speciesId].features.includes(feature),
    );

    expect(invalidFeatures).toEqual([]);
  });
});
