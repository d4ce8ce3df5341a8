export const WHITE = "#f8f8f3";
export const BLACK = "#12151b";
export const IVORY = "#efe6cf";
