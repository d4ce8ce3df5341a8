import { findCrossings, parsePoint } from "../../../drawing/geometry";
import { samplePath } from "../../../drawing/spline";
import { transformGroup } from "../../../drawing/svg";
import { buildBodyOutline, drawCetacean } from "../anatomy";
import { createPoseTransform } from "../pose";
import type { Cetacean, Pose } from "../types";
import { drawBlow, type Blow } from "./blow";
import { submergeBody } from "./sea";

export interface Surfacing {
  cetacean: Cetacean;
  pose: Pose;
  /** The y coordinate of the surface on the posed body. */
  waterLevel: number;
  /** The middle of the waterline in the view box. */
  position: string;
  scale: number;
  isFacingRight?: boolean;
  blow?: Blow;
}

export function drawSurfacing(surfacing: Surfacing): string {
  const { cetacean, waterLevel, position, scale, isFacingRight, blow } = surfacing;
  const pose = { ...surfacing.pose, tailRecurve: 0 };
  const applyPose = createPoseTransform(pose);
  const crossings = findCrossings(samplePath(buildBodyOutline(cetacean, applyPose)), waterLevel);
  const left = Math.min(...crossings);
  const right = Math.max(...crossings);
  return transformGroup(
    `translate(${position}) scale(${isFacingRight ? -scale : scale} ${scale}) ` +
      `translate(${-(left + right) / 2} ${-waterLevel})`,
    [
      submergeBody(drawCetacean({ ...cetacean, pose }), { left, right, level: waterLevel }),
      blow ? drawBlow(blow, applyPose(parsePoint(cetacean.face.blowhole))) : [],
    ],
  );
}
