import { getOrCreate } from "../../utils/getOrCreate";
import type { PlanFrame } from "./planFrames";

/**
 * Returns a function that stores a frame and returns the distinct frames of its plan so far, or null for a repeat.
 * Plans are kept apart, because a notice board can show two days side by side.
 */
export function createFrameCollector() {
  const plans = new Map<string, Map<number, PlanFrame>>();

  return function collectFrame(frame: PlanFrame): PlanFrame[] | null {
    const framesByNumber = getOrCreate(
      plans,
      `${frame.checksum}/${frame.count}`,
      () => new Map<number, PlanFrame>(),
    );
    if (framesByNumber.has(frame.number)) return null;
    return [...framesByNumber.set(frame.number, frame).values()];
  };
}
