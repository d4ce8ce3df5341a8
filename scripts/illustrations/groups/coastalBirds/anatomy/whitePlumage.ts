import type { BodyPlumage } from "./body";
import type { WingPlumage } from "./foldedWing";
import { WHITE_TEXTURE } from "./texture";

export const WHITE_BODY: BodyPlumage = { fill: "#fdfcf9", texture: WHITE_TEXTURE, shade: 0.38 };
export const WHITE_FEATHER: WingPlumage["base"] = { fill: "#faf9f6", relief: 0.36 };
