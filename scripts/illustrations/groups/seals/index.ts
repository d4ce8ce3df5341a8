import type { SpeciesIllustration } from "../../types";
import { antarcticFurSeal } from "./species/antarcticFurSeal";
import { crabeaterSeal } from "./species/crabeaterSeal";
import { leopardSeal } from "./species/leopardSeal";
import { newZealandFurSeal } from "./species/newZealandFurSeal";
import { newZealandSeaLion } from "./species/newZealandSeaLion";
import { rossSeal } from "./species/rossSeal";
import { southAmericanFurSeal } from "./species/southAmericanFurSeal";
import { southAmericanSeaLion } from "./species/southAmericanSeaLion";
import { southernElephantSeal } from "./species/southernElephantSeal";
import { subantarcticFurSeal } from "./species/subantarcticFurSeal";
import { weddellSeal } from "./species/weddellSeal";

export const illustrations: SpeciesIllustration[] = [
  antarcticFurSeal,
  crabeaterSeal,
  leopardSeal,
  newZealandFurSeal,
  newZealandSeaLion,
  rossSeal,
  southAmericanFurSeal,
  southAmericanSeaLion,
  southernElephantSeal,
  subantarcticFurSeal,
  weddellSeal,
];
