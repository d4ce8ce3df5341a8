import type { SpeciesIllustration } from "../../types";
import { antarcticJellyfish } from "./species/antarcticJellyfish";
import { antarcticLimpet } from "./species/antarcticLimpet";
import { antarcticMidge } from "./species/antarcticMidge";
import { antarcticRibbonWorm } from "./species/antarcticRibbonWorm";
import { antarcticSalp } from "./species/antarcticSalp";
import { antarcticSeaUrchin } from "./species/antarcticSeaUrchin";
import { antarcticSpringtail } from "./species/antarcticSpringtail";
import { giantAntarcticIsopod } from "./species/giantAntarcticIsopod";
import { giantAntarcticSeaSpider } from "./species/giantAntarcticSeaSpider";
import { giantPhantomJelly } from "./species/giantPhantomJelly";
import { antarcticKrill, crystalKrill } from "./species/krill";
import { lobsterKrill } from "./species/lobsterKrill";
import { antarcticSeaAngel, antarcticSeaButterfly } from "./species/pteropods";
import { antarcticRedSeaStar, antarcticSunStar } from "./species/seaStars";
import { themistoAmphipod } from "./species/themistoAmphipod";

export const illustrations: SpeciesIllustration[] = [
  antarcticJellyfish,
  antarcticLimpet,
  antarcticMidge,
  antarcticRibbonWorm,
  antarcticSalp,
  antarcticSeaUrchin,
  antarcticSpringtail,
  giantAntarcticIsopod,
  giantAntarcticSeaSpider,
  giantPhantomJelly,
  antarcticKrill,
  crystalKrill,
  lobsterKrill,
  antarcticSeaAngel,
  antarcticSeaButterfly,
  antarcticRedSeaStar,
  antarcticSunStar,
  themistoAmphipod,
];
