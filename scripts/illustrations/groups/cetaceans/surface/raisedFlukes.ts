import { drawPart } from "../../../drawing/part";
import type { Drawing } from "../../../drawing/svg";
import { drawHatching } from "../../../drawing/textures";
import { WHITE } from "../colors";
import { serrateEdge } from "../serration";
import { drawSkin } from "../skin";
import { HUMPBACK_WHALE } from "../species/humpbackWhale";
import type { Skin } from "../types";
import { submergeBody } from "./sea";

const SKIN_COLOR = HUMPBACK_WHALE.color;
const SERRATION = { x: 0, y: -4.5 };
const LEFT_TRAILING_EDGE = "432,420 490,440 570,438 660,436 724,452 752,476";
const RIGHT_TRAILING_EDGE = "768,474 794,444 856,418 944,408 1024,398 1078,370";
const OUTLINE = [
  "706,800! 716,730 716,676 690,634 620,598 530,554 456,494 424,446 412,404!",
  serrateEdge(LEFT_TRAILING_EDGE, 17, SERRATION),
  "761,496!",
  serrateEdge(RIGHT_TRAILING_EDGE, 17, SERRATION),
  "1096,352! 1090,398 1064,452 1000,520 918,576 848,622 816,670 818,730 836,800!",
].join(" ");

const UNDERSIDE_PATTERN: Skin = {
  leftPatch: {
    outline: "450,446 510,458 600,454 680,456 722,492 716,548 680,584 610,566 530,526 476,484",
    fill: WHITE,
    roughness: 26,
    blur: 1.6,
  },
  rightPatch: {
    outline: "1068,400 1010,420 920,428 846,444 806,486 816,540 850,570 912,544 990,496 1042,446",
    fill: WHITE,
    roughness: 26,
    blur: 1.6,
  },
  diatomFilm: {
    region: "500,470 760,470 1030,430 900,550 640,570",
    count: 90,
    radius: 16,
    fill: "#d2b35e",
    opacity: 0.07,
  },
  darkFreckles: { region: "640,460 870,440 900,570 640,590", count: 130, radius: 4.6, fill: SKIN_COLOR },
  darkSpots: { region: "470,460 760,460 1050,420 900,550 620,570", count: 34, radius: 6, fill: SKIN_COLOR },
  rakeMarks: { upperCurve: "934,440 950,462 958,492", lowerCurve: "960,434 976,454 984,478", count: 4 },
  paleScars: { region: "730,540 800,540 806,720 726,720", count: 9, length: 34, opacity: 0.35 },
  leftBarnacles: { region: "414,408 440,428 446,470 426,444", count: 26, radius: 3.6, fill: "#cbc2a8" },
  rightBarnacles: { region: "1094,356 1088,400 1068,424 1072,380", count: 26, radius: 3.6, fill: "#cbc2a8" },
};
const KEEL: Skin = {
  highlight: { path: "758,510 756,640 752,790", fill: "#9fb0c2", width: 16, opacity: 0.35, blur: 6 },
  shadow: { path: "772,520 784,650 796,790", fill: "#05070a", width: 24, opacity: 0.35, blur: 8 },
};
const RUNOFF_REGIONS = ["470,510! 700,640! 700,750! 560,730!", "1040,480! 830,640! 836,750! 970,720!"];
const RUNOFF = { count: 260, angle: 90, length: 9, colors: ["#fff"], opacity: 0.6, width: 1.4 };
const WATERLINE = { left: 670, right: 870, level: 760 };

/** Draws the underside of a diving Humpback Whale's tail, whose pattern identifies the individual. */
export function drawRaisedFlukes(): Drawing {
  const tail = drawPart({
    outline: OUTLINE,
    fill: SKIN_COLOR,
    markings: drawSkin(UNDERSIDE_PATTERN),
    details: drawSkin(KEEL),
    shade: 0.3,
    grain: 0.03,
  });
  return [RUNOFF_REGIONS.map((region) => drawHatching({ ...RUNOFF, region })), submergeBody(tail, WATERLINE)];
}
