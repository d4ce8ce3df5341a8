import type { SpeciesIllustration } from "../../types";
import { createIllustration } from "./anatomy/standingBird";
import { kelpGull } from "./gulls/kelpGull";
import { brownHoodedGull, dolphinGull } from "./gulls/smallGulls";
import { blackishCinclodes, cobbsWren, southGeorgiaPipit } from "./landBirds/passerines";
import { striatedCaracara } from "./landBirds/striatedCaracara";
import { antarcticShag, imperialShag, macquarieShag, southGeorgiaShag } from "./shags/blueEyedShags";
import { aucklandIslandsShag, campbellIslandShag, rockShag } from "./shags/darkHeadedShags";
import { magellanicOystercatcher } from "./shorebirds/magellanicOystercatcher";
import { snowySheathbill } from "./shorebirds/snowySheathbill";
import { brownSkua } from "./skuas/brownSkua";
import { chileanSkua } from "./skuas/chileanSkua";
import { southPolarSkua } from "./skuas/southPolarSkua";
import { antarcticTern, arcticTern, southAmericanTern } from "./terns/terns";
import { campbellTeal, crestedDuck, southGeorgiaPintail } from "./waterfowl/dabblingDucks";
import { kelpGoose } from "./waterfowl/kelpGoose";
import { falklandSteamerDuck, fuegianSteamerDuck } from "./waterfowl/steamerDucks";
import { uplandGoose } from "./waterfowl/uplandGoose";

export const illustrations: SpeciesIllustration[] = [
  kelpGull,
  dolphinGull,
  brownHoodedGull,
  southGeorgiaPipit,
  blackishCinclodes,
  cobbsWren,
  striatedCaracara,
  antarcticShag,
  imperialShag,
  southGeorgiaShag,
  macquarieShag,
  rockShag,
  aucklandIslandsShag,
  campbellIslandShag,
  magellanicOystercatcher,
  snowySheathbill,
  brownSkua,
  chileanSkua,
  southPolarSkua,
  antarcticTern,
  southAmericanTern,
  arcticTern,
  southGeorgiaPintail,
  crestedDuck,
  campbellTeal,
  kelpGoose,
  falklandSteamerDuck,
  fuegianSteamerDuck,
  uplandGoose,
].map(createIllustration);
