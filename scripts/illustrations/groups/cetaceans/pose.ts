import type { Point } from "../../drawing/geometry";
import type { Pose } from "./types";

export type PointTransform = (point: Point) => Point;

const BODY_CENTER = { x: 560, y: 450 };
const HALF_BODY_LENGTH = 525;

/** Returns the transform that arches a straight body and then pitches it about `BODY_CENTER`. */
export function createPoseTransform(pose: Pose): PointTransform {
  const { arch, pitchDegrees, verticalScale = 1, tailRecurve = 0.42 } = pose;
  const pitch = (pitchDegrees * Math.PI) / 180;
  return (point) => {
    const spineFraction = (point.x - BODY_CENTER.x) / HALF_BODY_LENGTH;
    const tailFraction = Math.max(0, spineFraction);
    const spineDrop = arch * (spineFraction ** 2 - tailRecurve * tailFraction ** 4);
    const spineSlope = (arch * (2 * spineFraction - 4 * tailRecurve * tailFraction ** 3)) / HALF_BODY_LENGTH;
    const spineAngle = Math.atan(spineSlope);
    const depth = (point.y - BODY_CENTER.y) * verticalScale;
    const offsetX = spineFraction * HALF_BODY_LENGTH - depth * Math.sin(spineAngle);
    const offsetY = spineDrop + depth * Math.cos(spineAngle);
    return {
      x: BODY_CENTER.x + offsetX * Math.cos(pitch) - offsetY * Math.sin(pitch),
      y: BODY_CENTER.y + offsetX * Math.sin(pitch) + offsetY * Math.cos(pitch),
    };
  };
}
