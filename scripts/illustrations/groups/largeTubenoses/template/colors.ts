const CHANNEL_OFFSETS = [1, 3, 5];
const GREEN_OFFSET = 3;

export const SHADOW_COLOR = "#141a26";
export const WHITE_PLUMAGE = "#fcfbf8";

function getChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

/** Interpolates between two colours of the form #rrggbb. */
export function mixColors(start: string, end: string, fraction: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) =>
    Math.round(getChannel(start, offset) * (1 - fraction) + getChannel(end, offset) * fraction),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}

/** Returns a strength between `onBlack` and `onWhite` that suits the lightness of `color`. */
export function scaleByLightness(color: string, onBlack: number, onWhite: number): number {
  return onBlack + ((onWhite - onBlack) * getChannel(color, GREEN_OFFSET)) / 255;
}
