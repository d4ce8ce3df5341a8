import type { SpeciesIllustration } from "../../types";
import { MAGELLANIC, MAGELLANIC_JUVENILE } from "./species/banded";
import { ERECT_CRESTED, FIORDLAND, SNARES } from "./species/broadBrowed";
import { ADELIE, CHINSTRAP, GENTOO } from "./species/brushTailed";
import { ADELIE_CHICK, GENTOO_CHICK, KING_CHICK } from "./species/chicks";
import { MACARONI, ROYAL } from "./species/goldenCrested";
import { EMPEROR, KING } from "./species/great";
import { LITTLE, YELLOW_EYED } from "./species/newZealand";
import { EASTERN_ROCKHOPPER, WESTERN_ROCKHOPPER } from "./species/rockhoppers";
import { createChickView } from "./template/chick";
import { createCloseUpView, createIllustration, createStandingView } from "./template/views";

export const illustrations: SpeciesIllustration[] = [
  createIllustration("gentoo-penguin", GENTOO, createChickView(GENTOO_CHICK)),
  createIllustration("chinstrap-penguin", CHINSTRAP, createCloseUpView(CHINSTRAP)),
  createIllustration("adelie-penguin", ADELIE, createChickView(ADELIE_CHICK)),
  createIllustration("king-penguin", KING, createChickView(KING_CHICK)),
  createIllustration("magellanic-penguin", MAGELLANIC, createStandingView("Juvenile", MAGELLANIC_JUVENILE)),
  createIllustration("macaroni-penguin", MACARONI, createCloseUpView(MACARONI)),
  createIllustration("western-rockhopper-penguin", WESTERN_ROCKHOPPER),
  createIllustration("emperor-penguin", EMPEROR),
  createIllustration("royal-penguin", ROYAL),
  createIllustration("eastern-rockhopper-penguin", EASTERN_ROCKHOPPER),
  createIllustration("yellow-eyed-penguin", YELLOW_EYED),
  createIllustration("snares-penguin", SNARES),
  createIllustration("erect-crested-penguin", ERECT_CRESTED),
  createIllustration("little-penguin", LITTLE),
  createIllustration("fiordland-penguin", FIORDLAND),
];
