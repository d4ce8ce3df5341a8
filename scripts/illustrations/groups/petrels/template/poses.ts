import type { Surface } from "./types";
import type { WingPose } from "./wing";

export interface FlightPose {
  surface: Surface;
  /** Clockwise rotation of the whole bird in degrees. The head stays almost level. */
  bankAngle: number;
  nearWing: WingPose;
  farWing: WingPose;
}

export const BANKING_FROM_ABOVE: FlightPose = {
  surface: "dorsal",
  bankAngle: 24,
  nearWing: { root: "-4,36", spanAxis: "-.34,.78", bow: "44,30", twist: 0.6 },
  farWing: { root: "0,-46", spanAxis: ".16,-.92", bow: "110,90", twist: 1 },
};

export const GLIDING_FROM_ABOVE: FlightPose = {
  surface: "dorsal",
  bankAngle: 22,
  nearWing: { root: "-4,36", spanAxis: "-.42,.72", bow: "40,24", twist: 0.6 },
  farWing: { root: "0,-46", spanAxis: ".34,-.84", bow: "60,50", twist: 1 },
};

export const TWISTING_FROM_ABOVE: FlightPose = {
  surface: "dorsal",
  bankAngle: 16,
  nearWing: { root: "-4,36", spanAxis: "-.26,.74", bow: "170,-50", twist: 0.6 },
  farWing: { root: "0,-46", spanAxis: ".14,-.86", bow: "200,110", twist: 1 },
};

export const BANKING_FROM_BELOW: FlightPose = {
  surface: "ventral",
  bankAngle: 20,
  nearWing: { root: "-4,-30", spanAxis: ".2,-.98", bow: "130,70", twist: 1 },
  farWing: { root: "0,44", spanAxis: "-.32,.68", bow: "44,0", twist: 0.55 },
};

export const ARCING_FROM_BELOW: FlightPose = {
  surface: "ventral",
  bankAngle: 14,
  nearWing: { root: "-4,-30", spanAxis: ".06,-.98", bow: "230,110", twist: 1 },
  farWing: { root: "0,44", spanAxis: "-.24,.66", bow: "120,-40", twist: 0.55 },
};

export const SHEARING_FROM_BELOW: FlightPose = {
  surface: "ventral",
  bankAngle: 18,
  nearWing: { root: "-4,-30", spanAxis: ".4,-.88", bow: "50,30", twist: 1 },
  farWing: { root: "0,44", spanAxis: "-.44,.66", bow: "30,10", twist: 0.55 },
};
