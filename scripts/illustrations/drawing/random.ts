import { createHash } from "node:crypto";

export type RandomGenerator = (minimum?: number, maximum?: number) => number;

/** Returns a linear congruential generator. Equal `seed` values give equal drawings. */
export function createRandomGenerator(seed: unknown): RandomGenerator {
  let state = createHash("sha1").update(JSON.stringify(seed)).digest().readUInt32BE();
  return (minimum = 0, maximum = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + ((maximum - minimum) * state) / 2 ** 32;
  };
}
