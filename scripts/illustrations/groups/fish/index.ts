import type { SpeciesIllustration } from "../../types";
import { ANTARCTIC_TOOTHFISH } from "./species/antarcticToothfish";
import { BALD_NOTOTHEN } from "./species/baldNotothen";
import { BLACKFIN_ICEFISH } from "./species/blackfinIcefish";
import { BLACK_ROCKCOD } from "./species/blackRockcod";
import { EMERALD_ROCKCOD } from "./species/emeraldRockcod";
import { HUMPED_ROCKCOD } from "./species/humpedRockcod";
import { LANTERNFISH } from "./species/lanternfish";
import { MACKEREL_ICEFISH } from "./species/mackerelIcefish";
import { MARBLED_ROCKCOD } from "./species/marbledRockcod";
import { PATAGONIAN_TOOTHFISH } from "./species/patagonianToothfish";
import { SILVERFISH } from "./species/silverfish";
import { SPINY_PLUNDERFISH } from "./species/spinyPlunderfish";
import { drawFish } from "./template/fish";
import type { Fish } from "./template/types";

const FISH_BY_SPECIES_ID: Record<string, Fish> = {
  "black-rockcod": BLACK_ROCKCOD,
  "antarctic-spiny-plunderfish": SPINY_PLUNDERFISH,
  "marbled-rockcod": MARBLED_ROCKCOD,
  "humped-rockcod": HUMPED_ROCKCOD,
  "emerald-rockcod": EMERALD_ROCKCOD,
  "blackfin-icefish": BLACKFIN_ICEFISH,
  "mackerel-icefish": MACKEREL_ICEFISH,
  "antarctic-silverfish": SILVERFISH,
  "bald-notothen": BALD_NOTOTHEN,
  "antarctic-lanternfish": LANTERNFISH,
  "patagonian-toothfish": PATAGONIAN_TOOTHFISH,
  "antarctic-toothfish": ANTARCTIC_TOOTHFISH,
};

/** The head and the pectoral and first dorsal fins. A whole fish is too slender to read in a map pin. */
const THUMBNAIL_CROP = { left: 10, top: 150, size: 600 };

export const illustrations: SpeciesIllustration[] = Object.entries(FISH_BY_SPECIES_ID).map(
  ([speciesId, fish]) => ({
    speciesId,
    mainView: { caption: "Adult", draw: () => drawFish(fish) },
    thumbnailCrop: THUMBNAIL_CROP,
  }),
);
