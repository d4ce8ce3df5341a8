import { drawPart } from "../../../drawing/part";
import { drawShape } from "../../../drawing/shapes";
import { drawPattern } from "./pattern";
import type { Pattern } from "./types";

export const GROUND_SHADOW = {
  outline: "420,838 600,816 850,832 640,862",
  fill: "#4a6078",
  opacity: 0.27,
  blur: 8,
};
export const ROCK_OUTLINE =
  "352,900! 374,850! 420,812! 540,792 700,796! 812,818! 866,856! 884,902! 760,920! 600,916 470,922!";
const ROCK_PATTERN: Pattern = {
  patches: [
    {
      outline: "374,850! 420,806! 700,786! 818,818! 790,856! 690,874! 560,878! 452,864!",
      fill: "#b3aca0",
      frequency: ".06",
    },
    { outline: "790,856! 818,818! 890,860! 890,920! 760,926!", fill: "#5d5954", frequency: ".06" },
    { outline: "452,864! 560,878! 540,924! 470,926!", fill: "#726d66", frequency: ".06" },
  ],
  lines: [
    { path: "690,872 676,894! 684,918", fill: "#35322f", width: 3, opacity: 0.7 },
    { path: "372,876 420,884! 458,880", fill: "#35322f", width: 2.5, opacity: 0.6 },
  ],
  spots: [
    { region: "380,850 440,820 470,880 380,900", count: 40, radius: 5, fill: "#d5a544", opacity: 0.75 },
    { region: ROCK_OUTLINE, count: 240, radius: 2.4, fill: "#3e3b38", opacity: 0.4 },
  ],
};

export function drawRock(): string {
  return drawPart({
    outline: ROCK_OUTLINE,
    fill: "#8a847b",
    grain: 0.12,
    shade: 0.25,
    markings: [drawPattern(ROCK_PATTERN), drawShape({ ...GROUND_SHADOW, fill: "#15171c" })],
  });
}
