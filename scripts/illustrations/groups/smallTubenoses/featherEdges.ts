// Ragged boundaries between two plumage colours, at the scales of body and head coordinates.
export const BODY_FEATHER_EDGE = { roughness: 12, frequency: ".05 .25", blur: 1 };
export const HEAD_FEATHER_EDGE = { roughness: 20, frequency: ".02 .09", blur: 4 };
