export const COORDINATE_AXES = {
  lat: { name: "Latitude", maxDegrees: 90, negative: "S", positive: "N", example: "64°50.3′S or -64.8383" },
  lon: { name: "Longitude", maxDegrees: 180, negative: "W", positive: "E", example: "62°31.8′W or -62.53" },
} as const;
export type CoordinateAxis = keyof typeof COORDINATE_AXES;

export type CoordinateProblem =
  | "unreadable"
  | "wrongAxis"
  | "conflictingSign"
  | "minutesOutOfRange"
  | "degreesOutOfRange"
  | "missingHemisphere";

type CoordinateResult = { degrees: number; problem?: undefined } | { problem: CoordinateProblem };

/** An optional hemisphere and sign, then degrees, minutes and seconds, of which only the last has a fraction. */
const COORDINATE_PATTERN = /^([NSEW])? ?([+-])? ?(\d+(?: \d+){0,2}(?:\.\d+)?) ?([NSEW])?$/;

/** Reduces the symbols that keyboards and charts use to ASCII signs, decimal points and single spaces. */
function normalizeCoordinateText(text: string): string {
  return text
    .toUpperCase()
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(/[−–—]/g, "-")
    .replace(/(\d)['’′]?[.,](\d)/g, "$1.$2")
    .replace(/[\s°º˚'‘’′´`"“”″:,]+/g, " ")
    .trim();
}

/** Reads one typed coordinate. A non-zero value needs a sign or a hemisphere, because either is easy to forget. */
export function parseCoordinate(text: string, axis: CoordinateAxis): CoordinateResult {
  const { maxDegrees, negative, positive } = COORDINATE_AXES[axis];
  const [, prefix, sign, numbers, suffix] = COORDINATE_PATTERN.exec(normalizeCoordinateText(text)) ?? [];
  if (!numbers || (prefix && suffix)) return { problem: "unreadable" };

  const hemisphere = prefix ?? suffix;
  if (hemisphere && hemisphere !== negative && hemisphere !== positive) return { problem: "wrongAxis" };
  if (sign && hemisphere && (sign === "-") !== (hemisphere === negative))
    return { problem: "conflictingSign" };

  const [degrees = 0, minutes = 0, seconds = 0] = numbers.split(" ").map(Number);
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (minutes >= 60 || seconds >= 60) return { problem: "minutesOutOfRange" };
  if (magnitude > maxDegrees) return { problem: "degreesOutOfRange" };
  if (!sign && !hemisphere && magnitude > 0) return { problem: "missingHemisphere" };
  return { degrees: sign === "-" || hemisphere === negative ? -magnitude : magnitude };
}

/** "64.8383 S": editable text that `parseCoordinate` reads back to six decimals. */
export function formatCoordinateInput(degrees: number, axis: CoordinateAxis): string {
  const { negative, positive } = COORDINATE_AXES[axis];
  return `${Number(Math.abs(degrees).toFixed(6))} ${degrees < 0 ? negative : positive}`;
}
