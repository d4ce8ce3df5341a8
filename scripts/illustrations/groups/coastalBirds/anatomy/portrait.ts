import { drawShape } from "../../../drawing/shapes";
import type { IllustrationView } from "../../../types";
import { buildBodyGeometry, drawBody, drawFace, type BodyPlumage, type Head } from "./body";
import { applyMask, fitToViewBox, placeDrawing } from "./placement";

/** The neck below the head, in head coordinates. */
export interface PortraitNeck {
  back: string;
  belly: string;
  /** Two landmarks, from opaque to transparent. */
  fadeAxis: string;
}

const HEAD_PLACEMENT = { origin: "0,0", scale: 1 };
const FADE_REGION = "-300,-200! 300,-200! 300,300! -300,300!";

/** Builds a close-up of `head` whose neck fades out. */
export function createPortraitView(head: Head, neck: PortraitNeck, plumage: BodyPlumage): IllustrationView {
  const shape = { ...neck, head: HEAD_PLACEMENT };
  const drawPortrait = () => {
    const { outline, headExtent } = buildBodyGeometry(head, shape);
    const fade = drawShape({ outline: FADE_REGION, fill: { axis: neck.fadeAxis, colors: ["#fff", "#000"] } });
    const texture = { ...plumage.texture, opacity: plumage.texture.opacity * 0.55 };
    return placeDrawing(
      [
        applyMask(drawBody(head, shape, { ...plumage, texture, edgeOpacity: 0.1 }), fade),
        drawFace(head, HEAD_PLACEMENT),
      ],
      fitToViewBox([...outline, ...headExtent]),
    );
  };
  return { caption: "Head", draw: drawPortrait };
}
