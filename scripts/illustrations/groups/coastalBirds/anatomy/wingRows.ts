export type Tract = "secondaries" | "tertials" | "greaterCoverts" | "lesserCoverts" | "scapulars";

export interface WingRow {
  tract: Tract;
  tips: string;
  /** Offset from the tip of each feather to its base. */
  baseOffset: string;
  count: number;
  /** Fraction of the depth of the wing. */
  width: number;
}

// Wing coordinates in per cent: x runs from the front to the tertial tips, y from the upper edge to the lower.
export const WATERBIRD_ROWS: readonly WingRow[] = [
  { tract: "secondaries", tips: "95,80 86,92 70,98", baseOffset: "-40,-10", count: 6, width: 0.15 },
  { tract: "tertials", tips: "84,18 94,34 101,62", baseOffset: "-34,2", count: 4, width: 0.26 },
  { tract: "greaterCoverts", tips: "79,50 71,76 57,90 38,97", baseOffset: "-24,-17", count: 12, width: 0.16 },
  { tract: "lesserCoverts", tips: "63,44 52,66 38,81 23,94", baseOffset: "-16,-11", count: 11, width: 0.15 },
  { tract: "lesserCoverts", tips: "51,42 40,59 27,75 14,92", baseOffset: "-13,-9", count: 11, width: 0.13 },
  { tract: "lesserCoverts", tips: "41,40 30,56 19,71 8,88", baseOffset: "-11,-7", count: 11, width: 0.12 },
  { tract: "lesserCoverts", tips: "31,38 22,53 13,67 4,82", baseOffset: "-10,-6", count: 10, width: 0.11 },
  { tract: "lesserCoverts", tips: "22,38 14,51 3,70", baseOffset: "-9,-5", count: 8, width: 0.1 },
  { tract: "lesserCoverts", tips: "14,36 8,46 2,58", baseOffset: "-8,-4", count: 6, width: 0.1 },
  { tract: "scapulars", tips: "73,10 67,30 51,42 30,45", baseOffset: "-24,-4", count: 7, width: 0.22 },
  { tract: "scapulars", tips: "57,7 50,21 37,31 19,37", baseOffset: "-19,-2", count: 7, width: 0.19 },
  { tract: "scapulars", tips: "43,6 36,16 25,25 11,31", baseOffset: "-15,-1", count: 7, width: 0.16 },
  { tract: "scapulars", tips: "30,5 21,15 6,24", baseOffset: "-13,0", count: 6, width: 0.14 },
  { tract: "scapulars", tips: "19,5 12,11 3,16", baseOffset: "-11,0", count: 5, width: 0.12 },
];

/** Long, exposed flight feathers behind few rows of coverts. The body supplies the mantle. */
export const PASSERINE_ROWS: readonly WingRow[] = [
  { tract: "secondaries", tips: "99,50 98,80 88,96 72,98", baseOffset: "-62,-6", count: 9, width: 0.2 },
  { tract: "tertials", tips: "68,14 83,22 100,44", baseOffset: "-46,2", count: 3, width: 0.36 },
  { tract: "greaterCoverts", tips: "47,14 51,44 48,70 42,92", baseOffset: "-30,-6", count: 8, width: 0.21 },
  { tract: "lesserCoverts", tips: "29,12 29,44 24,70 19,90", baseOffset: "-17,-5", count: 7, width: 0.22 },
  { tract: "scapulars", tips: "20,12 18,44 10,86", baseOffset: "-14,-3", count: 8, width: 0.2 },
  { tract: "scapulars", tips: "44,3 30,7 14,18 6,66", baseOffset: "-16,-2", count: 9, width: 0.2 },
];
