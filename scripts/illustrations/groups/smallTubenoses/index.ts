import type { SpeciesIllustration } from "../../types";
import { blackBelliedStormPetrel } from "./blackBelliedStormPetrel";
import { divingPetrels } from "./divingPetrels";
import { stormPetrels } from "./stormPetrels";

export const illustrations: SpeciesIllustration[] = [
  ...stormPetrels,
  blackBelliedStormPetrel,
  ...divingPetrels,
];
