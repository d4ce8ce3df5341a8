import { speciesSchema, type Species } from "../types/species";
import fish from "./species/fish.json";
import invertebrate from "./species/invertebrate.json";
import other from "./species/other.json";
import penguin from "./species/penguin.json";
import seabird from "./species/seabird.json";
import seal from "./species/seal.json";
import whale from "./species/whale.json";
import { WILDLIFE_DISTANCES } from "./visitRules";

const SPECIES_COUNT = 160;
const MAX_RANK_WITH_SECOND_VIEW = 40;

const recordsByGroup: Record<string, unknown[]> = {
  penguin,
  seabird,
  seal,
  whale,
  fish,
  invertebrate,
  other,
};
const catalogue = Object.values(recordsByGroup).flat() as Species[];
const speciesIds = catalogue.map(({ id }) => id);
const similarSpeciesLinks = catalogue.flatMap(({ id, similarSpecies }) =>
  similarSpecies.map(({ speciesId }) => ({ sourceId: id, targetId: speciesId })),
);

function findSpeciesIds(predicate: (species: Species) => boolean): string[] {
  return catalogue.filter(predicate).map(({ id }) => id);
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe.each(Object.entries(recordsByGroup))("%s.json", (group, records) => {
  const groupSpecies = records as Species[];

  it("matches the species schema", () => {
    expect(speciesSchema.array().safeParse(records).error).toBeUndefined();
  });

  it("contains only its own group", () => {
    expect(new Set(groupSpecies.map((species) => species.group))).toEqual(new Set([group]));
  });

  it("is sorted by encounter rank", () => {
    const ranks = groupSpecies.map(({ encounterRank }) => encounterRank);

    expect(ranks).toEqual([...ranks].sort((first, second) => first - second));
  });
});

describe("species catalogue", () => {
  it("contains 160 species", () => {
    expect(catalogue).toHaveLength(SPECIES_COUNT);
  });

  it("has no duplicate id", () => {
    expect(findDuplicates(speciesIds)).toEqual([]);
  });

  it("uses every encounter rank from 1 to 160", () => {
    const expectedRanks = Array.from({ length: SPECIES_COUNT }, (_, index) => index + 1);

    expect(new Set(catalogue.map(({ encounterRank }) => encounterRank))).toEqual(new Set(expectedRanks));
  });

  it("marks every species as bundled", () => {
    expect(findSpeciesIds(({ bundled }) => !bundled)).toEqual([]);
  });

  it("contains every species pictured in the wildlife distances", () => {
    expect(WILDLIFE_DISTANCES.filter(({ speciesId }) => !speciesIds.includes(speciesId))).toEqual([]);
  });
});

describe("illustration paths", () => {
  it("derive the first view from the species id", () => {
    expect(findSpeciesIds(({ id, photos }) => photos[0] !== `assets/species/${id}.webp`)).toEqual([]);
  });

  it("include a second view only for the 40 most encountered species", () => {
    const expectedPaths = findSpeciesIds(
      ({ encounterRank }) => encounterRank <= MAX_RANK_WITH_SECOND_VIEW,
    ).map((id) => `assets/species/${id}-2.webp`);

    expect(catalogue.flatMap(({ photos }) => photos.slice(1))).toEqual(expectedPaths);
  });
});

describe("field notes", () => {
  it("have 50 to 110 words", () => {
    const invalidIds = findSpeciesIds(({ fieldNotes }) => {
      const wordCount = fieldNotes.split(/\s+/).length;
      return wordCount < 50 || wordCount > 110;
    });

    expect(invalidIds).toEqual([]);
  });

  it("repeat no sentence across the catalogue", () => {
    const sentences = catalogue.flatMap(({ fieldNotes }) => fieldNotes.split(/(?<=[.!?])\s+/));

    expect(findDuplicates(sentences)).toEqual([]);
  });
});

describe("identification tips", () => {
  it("have three or four lines", () => {
    expect(findSpeciesIds(({ idTips }) => ![3, 4].includes(idTips.split("\n").length))).toEqual([]);
  });

  it("have no line that ends in a full stop", () => {
    expect(findSpeciesIds(({ idTips }) => /\.$/m.test(idTips))).toEqual([]);
  });
});

describe("similar species links", () => {
  it("resolve to catalogue ids", () => {
    expect(similarSpeciesLinks.filter(({ targetId }) => !speciesIds.includes(targetId))).toEqual([]);
  });

  it("contain no self-reference", () => {
    expect(similarSpeciesLinks.filter(({ sourceId, targetId }) => sourceId === targetId)).toEqual([]);
  });

  it("contain no duplicate", () => {
    const linkKeys = similarSpeciesLinks.map(({ sourceId, targetId }) => `${sourceId} -> ${targetId}`);

    expect(findDuplicates(linkKeys)).toEqual([]);
  });

  it("are limited to three per species", () => {
    expect(findSpeciesIds(({ similarSpecies }) => similarSpecies.length > 3)).toEqual([]);
  });
});
