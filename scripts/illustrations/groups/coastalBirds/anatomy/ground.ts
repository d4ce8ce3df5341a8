import { drawPart } from "../../../drawing/part";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import { drawSpots, scatterElements } from "../../../drawing/textures";
import { applyMask, placeLandmarks } from "./placement";
import { drawMarks, type Mark } from "./marks";

// Ground coordinates have the origin midway between the feet.
const SHADOW = "-190,20 0,0 270,16 20,42";
const ROCK =
  "-250,104! -232,62! -204,48! -192,12! -158,-12! -96,-18! -60,-27! 34,-25! 104,-14! 128,10! 160,20! 178,58! 208,72! 222,104!";
const ROCK_MARKS: readonly Mark[] = [
  {
    outline: "-190,14! -170,-20! 120,-30! 140,14! 50,48! -40,56! -130,46!",
    fill: "#b4b2aa",
    roughness: 14,
    frequency: ".04",
  },
  {
    outline: "50,50! 142,16! 220,90! 76,104!",
    fill: "#4c4d52",
    opacity: 0.5,
    roughness: 12,
    frequency: ".04",
  },
  { path: "-128,46 -140,66 -132,94", fill: "#35363a", width: 4, opacity: 0.5 },
  { path: "-60,72 -10,68 44,78", fill: "#35363a", width: 3, opacity: 0.4 },
  { path: "-130,16 -20,20 110,6", fill: "#23262e", width: 34, opacity: 0.3, blur: 8 },
];
const ROCK_FADE = { axis: "0,58 0,102", colors: ["#fff", "#000"] };
const LICHEN = "-216,60 -176,14 -140,56 -70,66 -150,86";
const TURF = "-220,22 -100,2 120,0 250,20 120,42 -100,44";
const GRASS_BLADE = "0,0 .04,-.55 .25,-1";

function drawShadow(): Drawing {
  return drawShape({ outline: SHADOW, fill: "#4a6078", opacity: 0.25, blur: 8 });
}

function drawRock(): Drawing {
  const markings = [
    drawMarks(ROCK_MARKS),
    drawSpots({ region: ROCK, count: 160, radius: 3, fill: "#45464a", opacity: 0.4 }),
    drawSpots({ region: LICHEN, count: 26, radius: 7, fill: "#cfa94e", opacity: 0.75 }),
  ];
  return applyMask(
    drawPart({ outline: ROCK, fill: "#8b8a86", grain: 0.2, shade: 0.25, markings }),
    drawShape({ outline: ROCK, fill: ROCK_FADE }),
  );
}

function drawGrass(): Drawing {
  return [
    drawShape({ outline: TURF, fill: "#6f7f48", opacity: 0.55, blur: 7 }),
    scatterElements(TURF, 340, (origin, getRandom) => {
      const path = placeLandmarks(GRASS_BLADE, {
        origin,
        scale: getRandom(12, 40),
        angle: getRandom(-40, 25),
      });
      return drawStroke({
        path,
        fill: getRandom() < 0.55 ? "#64793c" : "#a9ac68",
        width: 2.6,
        opacity: 0.85,
      });
    }),
  ];
}

export const GROUNDS = {
  shadow: { extent: SHADOW, draw: drawShadow },
  rock: { extent: ROCK, draw: drawRock },
  grass: { extent: TURF, draw: drawGrass },
};
