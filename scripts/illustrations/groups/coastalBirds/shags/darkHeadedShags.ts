import { buildCrest } from "../anatomy/crest";
import { buildBill, buildEyeRing, createShag, SHAG_BLACK, SHAG_WHITE } from "./shagAnatomy";

export const rockShag = createShag({
  speciesId: "rock-shag",
  head: {
    crown: "-40,-8! -20,-20 14,-29 54,-28 90,-10 110,22 118,66",
    throat: "-36,31! -8,42 18,58 32,86",
    bill: buildBill("#26252a", "#45423f"),
    eye: { radius: 8, irisColor: "#8e2a1e", ringColor: "#a3201c" },
    marks: [
      {
        pattern: "streaks",
        region: "30,14 48,8 64,22 58,34 40,28",
        fill: SHAG_WHITE,
        size: 14,
        spacing: 2.4,
      },
      {
        pattern: "streaks",
        region: "60,-14 104,20 118,150 60,150 70,60",
        fill: "#fff",
        size: 13,
        spacing: 19,
        opacity: 0.7,
      },
    ],
    ornaments: [
      ...buildCrest("-14,-16 24,-24", "-14,-40 4,-48 28,-40", SHAG_BLACK),
      {
        region: "-44,-6 -20,-12 4,-15 17,-2 14,20 -4,33 -28,35 -30,16",
        wartCount: 60,
        radius: 2,
        fill: "#d8382a",
        shadowColor: "#7c1612",
      },
    ],
  },
  shape: {
    head: { origin: "400,104", scale: 0.86, angle: 12 },
    back: "496,236 528,306 610,368 694,460 758,570 796,660 842,730",
    belly: "414,250 412,330 420,420 452,520 508,614 566,688 616,730 676,738 744,732 818,756",
    wing: {
      upperEdge: "546,322 616,366 698,456 758,560 790,648",
      lowerEdge: "478,418 518,500 592,578 688,638 770,670",
      primaryTips: "790,666 806,686 822,706",
    },
    tail: { bases: "786,686 770,730", tips: "968,774 978,798 940,802", count: 6, width: 22 },
    legs: {
      near: "648,700 656,738 640,786",
      far: "586,680 586,724 566,772",
      width: 26,
      foot: "webbed",
      footScale: 0.96,
    },
  },
  upperparts:
    "300,0! 380,350! 424,366 460,384 482,430 512,502 586,588 604,660 622,718 646,790! 900,800! 900,300! 600,0!",
  wingColor: "#1d2c2e",
  legColor: "#d6a097",
});

export const aucklandIslandsShag = createShag({
  speciesId: "auckland-islands-shag",
  head: {
    crown: "-40,-8! -20,-21 14,-31 54,-30 90,-12 112,22 120,66",
    throat: "-36,31! -10,44 14,60 24,86",
    bill: buildBill("#4c4440", "#b0917c"),
    eye: { radius: 7.5, irisColor: "#3a2420", ringColor: "#9a4c9c" },
    marks: [
      {
        outline: "-50,20! -50,-50! 150,-50! 150,180! 46,180! 46,120 44,76 30,44 8,26",
        fill: SHAG_BLACK,
        roughness: 3,
      },
    ],
    ornaments: [
      ...buildCrest("-12,-18 30,-26", "-26,-62 -2,-82 30,-64", SHAG_BLACK),
      { outline: "-36,26! -10,21 6,22 -4,36 -20,39", fill: "#c8462e", roughness: 1 },
      { path: "-42,16 -16,18 8,22", fill: "#eea032", width: 4.5 },
      ...buildEyeRing("#c070b8"),
    ],
  },
  shape: {
    head: { origin: "450,108", scale: 0.88, angle: 6 },
    back: "550,232 570,296 632,358 700,456 750,570 778,666 820,740",
    belly: "456,246 438,324 428,414 444,520 490,618 546,696 596,738 656,748 720,742 794,766",
    wing: {
      upperEdge: "580,308 638,358 704,452 752,562 776,658",
      lowerEdge: "496,400 520,488 584,578 674,646 754,678",
      primaryTips: "772,676 786,698 800,720",
    },
    tail: { bases: "766,694 746,740", tips: "926,792 932,816 896,820", count: 6, width: 22 },
    legs: {
      near: "630,700 638,746 626,794",
      far: "566,680 564,730 544,780",
      width: 27,
      foot: "webbed",
      footScale: 0.98,
    },
  },
  upperparts:
    "490,190! 476,256 486,324 486,390 512,488 578,586 588,662 604,724 628,790! 900,800! 900,300! 600,150!",
  wingColor: "#213334",
  alarBar: "3,66! 14,51 32,46 55,48! 35,57 18,63",
  legColor: "#e6aca4",
});

export const campbellIslandShag = createShag({
  speciesId: "campbell-island-shag",
  head: {
    crown: "-40,-8! -20,-21 14,-30 54,-29 90,-11 112,22 120,66",
    throat: "-36,31! -10,44 16,60 28,86",
    bill: buildBill("#3f3a38", "#a08a6c"),
    eye: { radius: 7.5, irisColor: "#35241e", ringColor: "#4c3660" },
    marks: [{ outline: "-30,26! 6,24 22,40 24,72! -30,70!", fill: SHAG_WHITE, roughness: 3 }],
    ornaments: [
      ...buildCrest("-12,-18 32,-25", "-18,-58 6,-76 38,-58", SHAG_BLACK),
      { outline: "-36,26! -10,21 4,22 -6,34 -22,38", fill: "#d2482a", roughness: 1 },
      { path: "-46,16 -18,18 8,22", fill: "#f2b02c", width: 5.5 },
      ...buildEyeRing("#664a7c"),
    ],
  },
  shape: {
    head: { origin: "396,136", scale: 0.88, angle: 2 },
    back: "506,256 542,316 622,368 710,454 780,562 820,652 866,718",
    belly: "416,274 404,352 408,440 444,538 506,624 570,692 624,732 690,738 762,728 844,748",
    wing: {
      upperEdge: "554,324 628,366 714,450 780,550 816,640",
      lowerEdge: "482,430 522,510 602,586 704,640 796,664",
      primaryTips: "816,658 834,678 852,698",
    },
    tail: { bases: "808,676 792,722", tips: "982,754 992,778 956,786", count: 6, width: 22 },
    legs: {
      near: "654,700 662,740 644,790",
      far: "590,680 592,726 570,776",
      width: 27,
      foot: "webbed",
      footScale: 0.98,
    },
  },
  upperparts:
    "300,30! 380,322! 420,330 458,356 476,424 516,512 598,596 612,664 630,722 654,790! 940,790! 900,300! 600,30!",
  wingColor: "#1f3036",
  alarBar: "7,62! 17,52 32,48 46,49! 32,54 19,58",
  legColor: "#e0a6a2",
});
