import type { SpeciesIllustration } from "../../types";
import { drawBeardLichen } from "./beardLichen";
import { drawBullKelp } from "./bullKelp";
import { drawGiantKelp } from "./giantKelp";
import { drawHairGrass, drawTussacGrass } from "./grasses";
import { drawPearlwort } from "./pearlwort";
import { drawSnowAlgae } from "./snowAlgae";
import { drawSunburstLichen } from "./sunburstLichen";

export const illustrations: SpeciesIllustration[] = [
  { speciesId: "giant-kelp", mainView: { caption: "Fronds, floats and holdfast", draw: drawGiantKelp } },
  { speciesId: "tussac-grass", mainView: { caption: "Mature plant in flower", draw: drawTussacGrass } },
  { speciesId: "red-snow-algae", mainView: { caption: "Bloom and magnified cells", draw: drawSnowAlgae } },
  {
    speciesId: "elegant-sunburst-lichen",
    mainView: { caption: "Rosettes on rock", draw: drawSunburstLichen },
  },
  { speciesId: "antarctic-hair-grass", mainView: { caption: "Tuft in flower", draw: drawHairGrass } },
  { speciesId: "antarctic-beard-lichen", mainView: { caption: "Tuft on rock", draw: drawBeardLichen } },
  { speciesId: "southern-bull-kelp", mainView: { caption: "Whole kelp and cut blade", draw: drawBullKelp } },
  {
    speciesId: "antarctic-pearlwort",
    mainView: { caption: "Cushion and magnified flower", draw: drawPearlwort },
  },
];
