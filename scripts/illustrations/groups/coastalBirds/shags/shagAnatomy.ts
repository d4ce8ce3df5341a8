import type { Bill, Head } from "../anatomy/body";
import type { WingPlumage } from "../anatomy/foldedWing";
import type { Mark } from "../anatomy/marks";
import { PIED_TEXTURE } from "../anatomy/texture";
import { createPortraitView, type PortraitNeck } from "../anatomy/portrait";
import type { StandingBird, StandingShape } from "../anatomy/standingBird";

interface Shag {
  speciesId: string;
  head: Head;
  shape: StandingShape;
  /** Encloses the black of the neck, back and thigh. */
  upperparts: string;
  wingColor: string;
  /** Encloses the white lesser coverts, in wing coordinates. */
  alarBar?: string;
  /** Encloses the white feathers of the back, in wing coordinates. */
  dorsalPatch?: string;
  legColor: string;
  hasPortrait?: boolean;
}

export const SHAG_BLACK = "#151b28";
export const SHAG_WHITE = "#fcfbf7";

const PORTRAIT_NECK: PortraitNeck = {
  back: "128,110 130,170!",
  belly: "26,116 22,170!",
  fadeAxis: "0,112 0,160",
};

export function buildBill(baseColor: string, tipColor: string): Bill {
  return {
    upperMandible: "-36,-10! -66,-2 -100,2 -118,3 -130,11 -130,27! -120,16 -96,15 -50,16 6,21! -34,8",
    lowerMandible: "6,21! -50,14 -96,13 -123,14! -119,22 -92,24 -56,29 -26,33!",
    fill: { axis: "-40,10 -130,14", colors: [baseColor, tipColor] },
    marks: [{ path: "-40,4 -80,7 -114,10", fill: "#1a1614", width: 1.6, opacity: 0.6 }],
  };
}

export function buildEyeRing(fill: string): Mark[] {
  return [
    { center: "0.3,0.6", radiusX: 11, radiusY: 9.8, fill: "#0a0e18", opacity: 0.6 },
    { center: "0,0", radiusX: 10.2, radiusY: 8.8, fill },
    { path: "-8,-3 -2,-7.4 6,-6", fill: "#fff", width: 1.4, opacity: 0.35 },
  ];
}

export function createShag(shag: Shag): StandingBird {
  const { speciesId, head, shape, legColor } = shag;
  const body = { fill: SHAG_WHITE, texture: PIED_TEXTURE };
  const wing: WingPlumage = {
    base: { fill: shag.wingColor, fringe: { color: "#0e1219", width: 2.2 } },
    frontBlur: 4,
    primaries: { fill: "#191c22" },
    patches: [shag.alarBar, shag.dorsalPatch].flatMap((region) =>
      region ? [{ region, style: { fill: SHAG_WHITE, relief: 0.2, vane: "pointed" } }] : [],
    ),
  };
  return {
    speciesId,
    caption: "Breeding adult",
    head,
    shape,
    body: { ...body, marks: [{ outline: shag.upperparts, fill: SHAG_BLACK, frequency: ".4 .12" }] },
    wing,
    tail: { fill: "#1c1f26", fringe: { color: "#33373f", width: 1 }, vane: "pointed" },
    legColor,
    ground: "rock",
    secondView: shag.hasPortrait ? createPortraitView(head, PORTRAIT_NECK, body) : undefined,
  };
}
