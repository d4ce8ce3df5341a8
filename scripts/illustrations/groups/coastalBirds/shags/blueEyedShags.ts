import type { Head } from "../anatomy/body";
import type { Mark } from "../anatomy/marks";
import { buildCrest } from "../anatomy/crest";
import { buildBill, buildEyeRing, createShag, SHAG_BLACK } from "./shagAnatomy";

const EYE: Head["eye"] = { radius: 7.5, irisColor: "#3a281c", ringColor: "#1d55bd" };
const FACIAL_SKIN: Mark = {
  outline: "-44,-12! -14,-12 6,2 12,22 -4,34 -24,42! -46,30!",
  fill: "#3b332f",
  roughness: 2,
};

function buildCaruncles(region: string, fill: string): Mark {
  return { region, wartCount: 110, radius: 2.3, fill, shadowColor: "#8c4a0c" };
}

export const antarcticShag = createShag({
  speciesId: "antarctic-shag",
  hasPortrait: true,
  head: {
    crown: "-40,-8! -20,-22 14,-32 56,-30 94,-10 117,24 125,66",
    throat: "-36,31! -10,44 14,60 25,84",
    bill: buildBill("#57504b", "#a39683"),
    eye: EYE,
    marks: [
      {
        outline: "-50,20! -50,-50! 150,-50! 150,180! 100,180! 96,110 88,56 70,16 46,-1 24,4 10,22",
        fill: SHAG_BLACK,
        roughness: 3,
      },
      FACIAL_SKIN,
    ],
    ornaments: [
      ...buildCrest("-12,-20 34,-26", "-16,-56 6,-70 38,-56", SHAG_BLACK),
      buildCaruncles("-52,-5 -45,-17 -31,-22 -20,-15 -30,-4", "#f0a41e"),
      ...buildEyeRing("#2f7ae0"),
    ],
  },
  shape: {
    head: { origin: "430,110", scale: 0.94, angle: 4 },
    back: "546,228 572,284 640,342 716,440 774,560 804,660 846,738",
    belly: "442,244 418,320 406,410 428,520 484,620 550,696 606,738 670,748 740,742 820,766",
    wing: {
      upperEdge: "580,292 646,340 720,436 774,550 800,650",
      lowerEdge: "490,392 520,480 590,572 690,640 778,672",
      primaryTips: "796,668 812,690 826,712",
    },
    tail: { bases: "790,690 770,738", tips: "962,782 970,806 934,812", count: 6, width: 24 },
    legs: {
      near: "646,700 652,746 636,796",
      far: "574,680 574,730 556,780",
      width: 30,
      foot: "webbed",
      footScale: 1.05,
    },
  },
  upperparts:
    "520,170! 514,250 504,320 484,380 512,480 586,580 598,660 616,724 640,790! 900,800! 900,300! 600,150!",
  wingColor: "#212d37",
  alarBar: "3,66! 14,50 32,45 58,47! 36,58 18,64",
  dorsalPatch: "36,0! 52,-1 68,-1! 58,11 46,11",
  legColor: "#e5a59c",
});

export const imperialShag = createShag({
  speciesId: "imperial-shag",
  hasPortrait: true,
  head: {
    crown: "-40,-8! -20,-24 14,-35 54,-33 90,-13 114,22 124,66",
    throat: "-36,31! -10,45 14,62 25,86",
    bill: buildBill("#484442", "#8c8378"),
    eye: EYE,
    marks: [
      {
        outline: "-50,20! -50,-50! 150,-50! 150,180! 84,180! 80,120 70,76 44,44 10,26",
        fill: SHAG_BLACK,
        roughness: 3,
      },
      FACIAL_SKIN,
      {
        pattern: "streaks",
        region: "26,-18 62,-18 80,6 44,2",
        fill: "#fff",
        size: 11,
        spacing: 8,
        opacity: 0.7,
      },
    ],
    ornaments: [
      ...buildCrest("-14,-20 32,-30", "-30,-60 -6,-78 26,-66", SHAG_BLACK),
      buildCaruncles("-56,-4 -49,-18 -33,-25 -20,-17 -29,-3", "#f3ae1c"),
      ...buildEyeRing("#3468dc"),
    ],
  },
  shape: {
    head: { origin: "470,104", scale: 0.92, angle: 10 },
    back: "570,236 584,300 640,364 700,464 744,580 768,676 808,752",
    belly: "470,244 446,326 426,416 436,524 476,624 530,704 584,748 646,758 710,754 780,778",
    wing: {
      upperEdge: "592,312 646,364 704,460 746,572 766,668",
      lowerEdge: "498,402 518,492 576,586 664,656 742,688",
      primaryTips: "760,686 774,708 786,730",
    },
    tail: { bases: "756,704 734,750", tips: "920,806 924,830 888,834", count: 6, width: 24 },
    legs: {
      near: "622,710 628,756 616,804",
      far: "552,690 550,740 530,790",
      width: 29,
      foot: "webbed",
      footScale: 1.02,
    },
  },
  upperparts:
    "530,170! 520,250 508,326 488,394 510,492 570,590 576,670 592,734 616,800! 900,820! 900,300! 620,150!",
  wingColor: "#1f2f35",
  alarBar: "4,66! 15,52 32,47 52,48! 34,57 18,62",
  legColor: "#e3a0a0",
});

export const southGeorgiaShag = createShag({
  speciesId: "south-georgia-shag",
  hasPortrait: true,
  head: {
    crown: "-40,-8! -20,-21 14,-30 58,-29 96,-10 118,24 126,66",
    throat: "-36,31! -10,43 14,58 26,84",
    bill: buildBill("#4e4844", "#968a7a"),
    eye: EYE,
    marks: [
      {
        outline: "-50,20! -50,-50! 150,-50! 150,180! 94,180! 90,112 80,62 60,30 34,19 10,24",
        fill: SHAG_BLACK,
        roughness: 3,
      },
      FACIAL_SKIN,
    ],
    ornaments: [
      ...buildCrest("-12,-18 30,-25", "-20,-52 0,-66 28,-58", SHAG_BLACK),
      buildCaruncles("-49,-6 -44,-18 -31,-22 -21,-13 -28,-3", "#ee921c"),
      ...buildEyeRing("#2c6fd8"),
    ],
  },
  shape: {
    head: { origin: "384,160", scale: 0.94, angle: 0 },
    back: "508,276 546,324 630,368 724,452 798,560 842,650 890,712",
    belly: "402,292 386,364 390,450 430,546 500,630 570,696 630,734 700,738 780,724 868,744",
    wing: {
      upperEdge: "556,326 636,364 728,448 796,546 836,636",
      lowerEdge: "478,438 522,518 606,592 716,642 816,662",
      primaryTips: "836,654 856,674 874,692",
    },
    tail: { bases: "830,672 816,720", tips: "1012,738 1022,762 988,774", count: 6, width: 24 },
    legs: {
      near: "660,700 668,742 648,792",
      far: "590,680 594,728 572,778",
      width: 29,
      foot: "webbed",
      footScale: 1.03,
    },
  },
  upperparts:
    "472,220! 472,300 476,366 470,428 516,520 602,602 618,668 636,724 660,790! 960,790! 900,300! 560,190!",
  wingColor: "#202c3a",
  alarBar: "3,66! 14,51 32,46 55,48! 35,57 18,63",
  dorsalPatch: "44,0! 55,-1 67,-1! 59,9 51,9",
  legColor: "#dfa199",
});

export const macquarieShag = createShag({
  speciesId: "macquarie-shag",
  head: {
    crown: "-40,-8! -20,-23 14,-33 56,-32 94,-12 116,22 122,66",
    throat: "-36,31! -12,45 8,62 12,86",
    bill: buildBill("#514841", "#9b8b76"),
    eye: EYE,
    marks: [
      {
        outline: "-50,20! -50,-50! 150,-50! 150,150! 70,150! 72,110 66,70 42,40 10,27",
        fill: SHAG_BLACK,
        roughness: 3,
      },
      FACIAL_SKIN,
    ],
    ornaments: [
      ...buildCrest("-12,-20 30,-28", "-22,-54 -2,-72 30,-60", SHAG_BLACK),
      buildCaruncles("-54,-4 -47,-18 -32,-24 -19,-16 -28,-3", "#ee9a22"),
      ...buildEyeRing("#4560d4"),
    ],
  },
  shape: {
    head: { origin: "456,166", scale: 0.93, angle: -4 },
    back: "578,276 606,322 672,376 736,466 782,574 806,666 846,738",
    belly: "448,298 416,364 406,450 430,548 484,636 548,704 606,742 670,750 740,744 820,766",
    wing: {
      upperEdge: "610,324 676,374 740,462 784,566 802,656",
      lowerEdge: "504,416 530,502 596,586 692,648 780,678",
      primaryTips: "798,674 812,694 826,716",
    },
    tail: { bases: "790,690 770,738", tips: "950,796 954,820 918,822", count: 6, width: 24 },
    legs: {
      near: "646,700 652,748 642,796",
      far: "570,690 568,736 548,782",
      width: 30,
      foot: "webbed",
      footScale: 1.03,
    },
  },
  upperparts:
    "534,230! 526,296 510,352 494,408 522,502 588,592 596,666 614,728 640,790! 900,800! 900,300! 620,210!",
  wingColor: "#243236",
  alarBar: "6,63! 16,52 32,48 47,49! 32,55 18,60",
  legColor: "#d99c98",
});
