import {
  formatPoint,
  getDistance,
  getElement,
  getUnitVector,
  interpolatePoint,
  parseLandmarks,
  type Landmarks,
  type Point,
} from "./geometry";

type BezierSegment = [start: Point, startHandle: Point, endHandle: Point, end: Point];

const HANDLE_LENGTH_RATIO = 0.36;
const SAMPLES_PER_SEGMENT = 10;

function buildSegments(landmarks: Landmarks, isClosed: boolean): BezierSegment[] {
  const points = parseLandmarks(landmarks);
  const getPoint = (index: number) =>
    getElement(
      points,
      isClosed ? (index + points.length) % points.length : Math.max(0, Math.min(points.length - 1, index)),
    );
  const getHandle = (index: number, length: number): Point => {
    const point = getPoint(index);
    if (point.isCorner) return point;
    const incoming = getUnitVector(getPoint(index - 1), point);
    const outgoing = getUnitVector(point, getPoint(index + 1));
    return {
      x: point.x + ((incoming.x + outgoing.x) / 2) * length,
      y: point.y + ((incoming.y + outgoing.y) / 2) * length,
    };
  };
  return Array.from({ length: isClosed ? points.length : points.length - 1 }, (_, index) => {
    const start = getPoint(index);
    const end = getPoint(index + 1);
    const handleLength = getDistance(start, end) * HANDLE_LENGTH_RATIO;
    return [start, getHandle(index, handleLength), getHandle(index + 1, -handleLength), end];
  });
}

function evaluateSegment([start, startHandle, endHandle, end]: BezierSegment, fraction: number): Point {
  const middle = interpolatePoint(startHandle, endHandle, fraction);
  return interpolatePoint(
    interpolatePoint(interpolatePoint(start, startHandle, fraction), middle, fraction),
    interpolatePoint(middle, interpolatePoint(endHandle, end, fraction), fraction),
    fraction,
  );
}

/** Returns SVG path data for the spline through `landmarks`. */
export function buildPath(landmarks: Landmarks, { isClosed = true } = {}): string {
  const segments = buildSegments(landmarks, isClosed);
  const curves = segments.map(([, ...controlPoints]) => `C${controlPoints.map(formatPoint).join(" ")}`);
  return `M${formatPoint(getElement(segments, 0)[0])}${curves.join("")}${isClosed ? "Z" : ""}`;
}

export function samplePath(landmarks: Landmarks, { isClosed = true } = {}): Point[] {
  return buildSegments(landmarks, isClosed).flatMap((segment) =>
    Array.from({ length: SAMPLES_PER_SEGMENT + 1 }, (_, index) =>
      evaluateSegment(segment, index / SAMPLES_PER_SEGMENT),
    ),
  );
}

/** Returns a function from a fraction of the arc length, 0 to 1, to a point of the open spline. */
export function createCurve(landmarks: Landmarks): (fraction: number) => Point {
  const points = samplePath(landmarks, { isClosed: false });
  let totalLength = 0;
  const chords = points.slice(1).map((end, index) => {
    const start = getElement(points, index);
    const chord = { start, end, offset: totalLength, length: getDistance(start, end) };
    totalLength += chord.length;
    return chord;
  });
  return (fraction) => {
    const arcLength = Math.max(0, Math.min(1, fraction)) * totalLength;
    const chord =
      chords.find(({ offset, length }) => offset + length >= arcLength) ??
      getElement(chords, chords.length - 1);
    return interpolatePoint(chord.start, chord.end, (arcLength - chord.offset) / (chord.length || 1));
  };
}
