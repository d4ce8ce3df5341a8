import { getBounds, type Landmarks } from "../../../drawing/geometry";
import { samplePath } from "../../../drawing/spline";
import type { Drawing } from "../../../drawing/svg";
import { drawHatching, scatterElements } from "../../../drawing/textures";
import type { FlowField } from "./flowField";
import { placeDrawing } from "./placement";

/** The pale and dark barbs that give plain plumage its texture. */
export interface Texture {
  colors: readonly [string, string];
  opacity: number;
}

const TUFT_PATH = "M-.5,-.26L.2,-.32M-.4,-.13L.42,-.17M-.3,0L.52,0M-.4,.13L.42,.17M-.5,.26L.2,.32";

export function drawTexture(region: Landmarks, { colors, opacity }: Texture, getAngle: FlowField): Drawing {
  const { top, bottom } = getBounds(samplePath(region));
  return [
    scatterElements(region, 700, (origin, getRandom) => {
      const scale = (8 + (26 * (origin.y - top)) / (bottom - top)) * getRandom(0.7, 1.2);
      const tuft = `<path d="${TUFT_PATH}" stroke="${getRandom() < 0.5 ? colors[0] : colors[1]}" stroke-width=".07" stroke-opacity="${(opacity * getRandom(0.2, 0.8)).toFixed(2)}"/>`;
      return placeDrawing(tuft, { origin, scale, angle: getAngle(origin) + getRandom(-8, 8) });
    }),
    drawHatching({ region, count: 4200, angle: getAngle, length: 10, colors, opacity, width: 0.7 }),
  ];
}

export const WHITE_TEXTURE: Texture = { colors: ["#ffffff", "#b4bac4"], opacity: 0.2 };
export const BROWN_TEXTURE: Texture = { colors: ["#b39c7e", "#1d140e"], opacity: 0.24 };
export const PIED_TEXTURE: Texture = { colors: ["#a3adba", "#69788c"], opacity: 0.14 };
