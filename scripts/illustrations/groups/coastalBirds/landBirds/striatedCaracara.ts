import type { StandingBird } from "../anatomy/standingBird";

export const striatedCaracara: StandingBird = {
  speciesId: "striated-caracara",
  caption: "Adult",
  head: {
    crown: "-46,-12! -26,-26 8,-35 48,-32 86,-10 108,28 122,74",
    throat: "-42,46! -28,62 -26,92",
    bill: {
      upperMandible: "-44,-14! -70,-10 -96,4 -111,28 -108,56! -97,38 -80,32 -52,29 -14,31! -38,12",
      lowerMandible: "-14,31! -52,27 -80,29 -99,38! -88,47 -64,49 -38,48!",
      nostril: "-55,-1 -59,3 -58,9",
      fill: { axis: "-66,10 -110,40", colors: ["#93a3b4", "#c9d0d2", "#e2dcc0"] },
      marks: [{ outline: "-70,-16! -70,10 -60,30 -56,54! 0,54! 0,-16!", fill: "#f0a62c", roughness: 0 }],
    },
    eye: { radius: 10.5, irisColor: "#40240f", ringColor: "#c9803a" },
    marks: [
      { outline: "-52,-12! -22,-9 -2,-6 4,10 -8,32 -30,44 -52,40!", fill: "#e88a34", roughness: 3 },
      {
        pattern: "streaks",
        region: "70,0 104,20 124,100 -20,110 -10,76 50,56",
        fill: "#e6e0d2",
        size: 17,
        spacing: 11,
        opacity: 0.85,
      },
    ],
    ornaments: [{ path: "-22,-9 -2,-11 20,-5", fill: "#1a1614", width: 6 }],
  },
  shape: {
    head: { origin: "350,104", scale: 0.94, angle: 2 },
    back: "492,226 570,276 670,364 760,476 820,566 872,630",
    belly:
      "306,254 306,340 344,436 414,520 462,590 490,650! 530,640 556,664! 602,656 650,622 740,632 842,668",
    wing: {
      upperEdge: "490,220 576,270 676,360 756,464 810,556",
      lowerEdge: "404,336 450,430 550,514 680,566 792,582",
      primaryTips: "826,590 890,640 950,686",
    },
    tail: { bases: "790,584 760,630", tips: "1030,724 1018,752 990,768", count: 5, width: 38 },
    legs: {
      near: "574,610 582,668 562,792",
      far: "506,600 510,656 484,778",
      width: 21,
      foot: "perching",
      footScale: 1,
    },
  },
  body: {
    fill: "#27211f",
    texture: { colors: ["#6e6259", "#0c0908"], opacity: 0.26 },
    marks: [
      { outline: "450,570 520,548 630,576 690,616 640,690 460,680", fill: "#8c4c2a", roughness: 22, blur: 8 },
      {
        pattern: "streaks",
        region: "316,210 470,190 510,250 420,320 410,420 350,430 300,330",
        fill: "#e6e0d2",
        size: 28,
        spacing: 14,
        opacity: 0.9,
      },
      {
        pattern: "streaks",
        region: "350,430 430,420 510,510 430,530",
        fill: "#d8ceba",
        size: 15,
        spacing: 17,
        opacity: 0.7,
      },
      {
        pattern: "streaks",
        region: "460,560 640,580 600,660 490,650",
        fill: "#4c2410",
        size: 30,
        spacing: 13,
        opacity: 0.4,
      },
    ],
  },
  wing: {
    base: { fill: "#2b2421", fringe: { color: "#453a33", width: 2 }, relief: 0.8 },
    primaries: { fill: "#1c1817", tip: { color: "#cfc6b6", length: 5 } },
  },
  tail: { fill: "#221d1b", tip: { color: "#f4f0e6", length: 34 } },
  legColor: "#eeaa30",
  ground: "rock",
};
