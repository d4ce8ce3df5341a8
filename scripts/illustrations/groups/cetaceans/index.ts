import type { SpeciesIllustration } from "../../types";
import { drawPlate } from "./anatomy";
import { DUSKY_DOLPHIN, HOURGLASS_DOLPHIN, PEALES_DOLPHIN } from "./species/blazedDolphins";
import {
  COMMERSONS_DOLPHIN,
  COMMON_BOTTLENOSE_DOLPHIN,
  LONG_FINNED_PILOT_WHALE,
  SOUTHERN_RIGHT_WHALE_DOLPHIN,
} from "./species/dolphins";
import { HUMPBACK_WHALE } from "./species/humpbackWhale";
import { KILLER_WHALE } from "./species/killerWhale";
import {
  ARNOUXS_BEAKED_WHALE,
  CUVIERS_BEAKED_WHALE,
  SHEPHERDS_BEAKED_WHALE,
  SOUTHERN_BOTTLENOSE_WHALE,
} from "./species/largeBeakedWhales";
import { BLUE_WHALE, FIN_WHALE, SEI_WHALE } from "./species/largeRorquals";
import { GRAYS_BEAKED_WHALE, STRAP_TOOTHED_BEAKED_WHALE } from "./species/mesoplodonts";
import { ANTARCTIC_MINKE_WHALE, DWARF_MINKE_WHALE } from "./species/minkeWhales";
import { BURMEISTERS_PORPOISE, SPECTACLED_PORPOISE } from "./species/porpoises";
import { PYGMY_RIGHT_WHALE, SOUTHERN_RIGHT_WHALE } from "./species/rightWhales";
import { SPERM_WHALE } from "./species/spermWhale";
import { SURFACE_VIEWS } from "./surface/views";

const CETACEANS = [
  ANTARCTIC_MINKE_WHALE,
  ARNOUXS_BEAKED_WHALE,
  BLUE_WHALE,
  BURMEISTERS_PORPOISE,
  COMMERSONS_DOLPHIN,
  COMMON_BOTTLENOSE_DOLPHIN,
  CUVIERS_BEAKED_WHALE,
  DUSKY_DOLPHIN,
  DWARF_MINKE_WHALE,
  FIN_WHALE,
  GRAYS_BEAKED_WHALE,
  HOURGLASS_DOLPHIN,
  HUMPBACK_WHALE,
  KILLER_WHALE,
  LONG_FINNED_PILOT_WHALE,
  PEALES_DOLPHIN,
  PYGMY_RIGHT_WHALE,
  SEI_WHALE,
  SHEPHERDS_BEAKED_WHALE,
  SOUTHERN_BOTTLENOSE_WHALE,
  SOUTHERN_RIGHT_WHALE,
  SOUTHERN_RIGHT_WHALE_DOLPHIN,
  SPECTACLED_PORPOISE,
  SPERM_WHALE,
  STRAP_TOOTHED_BEAKED_WHALE,
];

export const illustrations: SpeciesIllustration[] = CETACEANS.map((cetacean) => ({
  speciesId: cetacean.speciesId,
  mainView: { caption: cetacean.caption, draw: () => drawPlate(cetacean) },
  secondView: SURFACE_VIEWS[cetacean.speciesId],
}));
