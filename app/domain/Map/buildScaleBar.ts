import type { Camera } from "../../types/map";
import type { Units } from "../../types/settings";
import { formatNumber } from "../../utils/formatText";
import { UNIT_SYSTEMS } from "../Geo/formatGeo";
import { getMetersPerPixel } from "./projection";

const MAX_BAR_WIDTH = 100;

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits in 100 pixels. */
export function buildScaleBar(camera: Camera, units: Units) {
  const { metersPerUnit, distanceSymbol } = UNIT_SYSTEMS[units];
  const unitsPerPixel = getMetersPerPixel(camera) / metersPerUnit;
  const maxLength = MAX_BAR_WIDTH * unitsPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  return { width: length / unitsPerPixel, label: `${formatNumber(length)} ${distanceSymbol}` };
}
