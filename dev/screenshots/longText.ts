const SENTENCE = "Falklands, South Georgia and the Antarctic Peninsula with a crossing of the polar circle. ";

/** Returns text of exactly `length` characters, for states with the longest allowed input. */
export function buildLongText(length: number): string {
  return "".padEnd(length, SENTENCE);
}
