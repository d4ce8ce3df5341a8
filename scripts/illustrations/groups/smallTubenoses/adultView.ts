import type { IllustrationView } from "../../types";
import { createFlightView, type FlyingBird } from "../petrels/template/flight";

const CAPTIONS = { dorsal: "Adult from above", ventral: "Adult from below" };

/** Draws `bird` with the petrel template, under the captions of this group. */
export function createAdultView(bird: FlyingBird): IllustrationView {
  return { ...createFlightView(bird), caption: CAPTIONS[bird.pose.surface] };
}
