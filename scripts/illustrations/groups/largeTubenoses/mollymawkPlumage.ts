import { ALBATROSS_BODY } from "./albatrossAnatomy";
import { WHITE_PLUMAGE } from "./template/colors";
import type { Mark, Tubenose, WingPattern } from "./template/types";

export const MARGIN_COLOR = "#323136";

const MANTLE_COLOR = "#55565e";

export const MOLLYMAWK = {
  body: ALBATROSS_BODY,
  bodyColor: WHITE_PLUMAGE,
  mantleColor: MANTLE_COLOR,
  bodyMarks: [{ outline: "-92,-100 -74,-62 20,-54 130,-56 160,-90", fill: MANTLE_COLOR, blur: 7 }],
  legs: { tarsusLength: 36, toeLength: 62, color: "#dfcacb" },
} satisfies Partial<Tubenose>;

export const BILL_BASE_LINE: Mark = {
  path: "-4,-96 11,-76 22,-34 48,-7",
  fill: "#1b1a1c",
  width: 5,
  opacity: 0.8,
};

export const DARK_EDGED_UNDERWING: WingPattern = {
  covertColor: WHITE_PLUMAGE,
  primaryColors: ["#8a8a90", "#55555c", "#26262b"],
  secondaryColors: ["#8a8a90", "#5c5c63", "#2e2e34"],
};
