import type { SpeciesRegion } from "../types/species";

export const SPECIES_REGION_LABELS: Record<SpeciesRegion, string> = {
  drake: "Drake and Beagle Channel",
  peninsula: "Antarctic Peninsula",
  weddell: "Weddell Sea",
  "south-georgia": "South Georgia",
  falklands: "Falkland Islands",
  "ross-sea": "Ross Sea and East Antarctica",
  subantarctic: "Subantarctic islands",
};
