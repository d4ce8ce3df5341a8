import { renderSVG } from "uqr";

/** Version 15 is 77 modules wide. */
const MAX_QR_VERSION = 15;
const QUIET_ZONE_MODULES = 4;
/** Compressed data is close to random, so every mask suits it. Scoring all eight would triple the time. */
const MASK_PATTERN = 2;

/** Returns a black-on-white SVG element that scales to its container. */
export function renderQrSvg(text: string): string {
  return renderSVG(text, {
    ecc: "M",
    maxVersion: MAX_QR_VERSION,
    maskPattern: MASK_PATTERN,
    border: QUIET_ZONE_MODULES,
    pixelSize: 1,
  });
}
