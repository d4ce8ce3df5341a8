import type { SpeciesIllustration } from "../../types";
import { blackBrowedAlbatrosses } from "./blackBrowedAlbatrosses";
import { giantPetrels } from "./giantPetrels";
import { greatAlbatrosses } from "./greatAlbatrosses";
import { hoodedMollymawks } from "./hoodedMollymawks";
import { sootyAlbatrosses } from "./sootyAlbatrosses";

export const illustrations: SpeciesIllustration[] = [
  ...greatAlbatrosses,
  ...blackBrowedAlbatrosses,
  ...hoodedMollymawks,
  ...sootyAlbatrosses,
  ...giantPetrels,
];
