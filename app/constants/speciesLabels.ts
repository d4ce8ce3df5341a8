import type { SpeciesGroup, SpeciesRegion } from "../types/species";

export const SPECIES_GROUP_LABELS: Record<SpeciesGroup, { singular: string; plural: string }> = {
  penguin: { singular: "Penguin", plural: "Penguins" },
  seabird: { singular: "Seabird", plural: "Seabirds" },
  seal: { singular: "Seal", plural: "Seals" },
  whale: { singular: "Whale", plural: "Whales" },
  fish: { singular: "Fish", plural: "Fish" },
  invertebrate: { singular: "Invertebrate", plural: "Invertebrates" },
  other: { singular: "Other", plural: "Other" },
};

export const SPECIES_REGION_LABELS: Record<SpeciesRegion, string> = {
  drake: "Drake and Beagle Channel",
  peninsula: "Antarctic Peninsula",
  weddell: "Weddell Sea",
  "south-georgia": "South Georgia",
  falklands: "Falkland Islands",
  "ross-sea": "Ross Sea and East Antarctica",
  subantarctic: "Subantarctic islands",
};
