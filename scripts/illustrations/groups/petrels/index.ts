import type { SpeciesIllustration } from "../../types";
import { bluePetrel } from "./species/bluePetrel";
import { capePetrel } from "./species/capePetrel";
import { atlanticPetrel, greatWingedPetrel, kerguelenPetrel } from "./species/darkGadflyPetrels";
import { antarcticPetrel, snowPetrel, southernFulmar } from "./species/fulmarinePetrels";
import { mottledPetrel, softPlumagedPetrel, whiteHeadedPetrel } from "./species/paleGadflyPetrels";
import { antarcticPrion, broadBilledPrion, fairyPrion, slenderBilledPrion } from "./species/prions";
import { greyPetrel, whiteChinnedPetrel } from "./species/procellariaPetrels";
import {
  greatShearwater,
  shortTailedShearwater,
  sootyShearwater,
  subantarcticShearwater,
} from "./species/shearwaters";

export const illustrations: SpeciesIllustration[] = [
  capePetrel,
  antarcticPrion,
  southernFulmar,
  whiteChinnedPetrel,
  snowPetrel,
  bluePetrel,
  sootyShearwater,
  softPlumagedPetrel,
  slenderBilledPrion,
  antarcticPetrel,
  greatShearwater,
  fairyPrion,
  kerguelenPetrel,
  atlanticPetrel,
  whiteHeadedPetrel,
  greyPetrel,
  greatWingedPetrel,
  subantarcticShearwater,
  mottledPetrel,
  broadBilledPrion,
  shortTailedShearwater,
];
