import type { SpeciesIllustration } from "../../types";
import { divingPetrels } from "./divingPetrels";
import { stormPetrels } from "./stormPetrels";

export const illustrations: SpeciesIllustration[] = [...stormPetrels, ...divingPetrels];
