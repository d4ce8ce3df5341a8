import XmlBuilder from "fast-xml-builder";

import type { Coordinates, TrackPoint } from "../../types/position";
import type { NamedSighting } from "../../types/sighting";
import { normalizeLongitude } from "../Geo/distance";
import { MAX_FIX_INTERVAL_MS } from "../Track/buildTrackSegments";
import { selectSourcePoints } from "../Track/selectSourcePoints";
import { skipOutliers } from "../Track/skipOutliers";
import { selectOpenRecords, type OpenSelection } from "./selectOpenRecords";

const COORDINATE_DECIMALS = 6;
/** The complement of XML 1.0's Char production. No escape can represent these characters. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function toXmlText(text: string): string {
  return text.replace(NON_XML_CHARACTERS, "");
}

/** GPX forbids exponents and a longitude of +180. */
function toPositionAttributes({ lat, lon }: Coordinates) {
  const roundedLon = Number(lon.toFixed(COORDINATE_DECIMALS));
  return {
    "@_lat": lat.toFixed(COORDINATE_DECIMALS),
    "@_lon": normalizeLongitude(roundedLon).toFixed(COORDINATE_DECIMALS),
  };
}

/** Applies the map's source and outlier rules, and starts a new segment after each gap in the recording. */
export function buildGpxSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const sourcePoints = selectSourcePoints(points);
  const segments = sourcePoints.slice(0, 1).map((firstPoint) => [firstPoint]);
  for (const { end, durationMs } of skipOutliers(sourcePoints, 0).legs) {
    if (durationMs > MAX_FIX_INTERVAL_MS) segments.push([]);
    segments.at(-1)?.push(end);
  }
  return segments;
}

export function selectGpxRecords(sightings: readonly NamedSighting[]): OpenSelection {
  return selectOpenRecords(sightings, () => ({}));
}

/** Returns a GPX 1.1 document. Its schema fixes the order of the keys below. */
export function buildGpx(
  voyageName: string,
  points: readonly TrackPoint[],
  sightings: readonly NamedSighting[],
): string {
  const name = toXmlText(voyageName);
  const waypoints = selectGpxRecords(sightings).records.map((sighting) => ({
    ...toPositionAttributes(sighting),
    time: sighting.observedAt,
    name: toXmlText(`${sighting.name} × ${sighting.count}`),
    desc: sighting.note ? toXmlText(sighting.note) : undefined,
    type: sighting.group,
  }));
  const segments = buildGpxSegments(points).map((segment) => ({
    trkpt: segment.map((point) => ({ ...toPositionAttributes(point), time: point.recordedAt })),
  }));

  return new XmlBuilder({ ignoreAttributes: false, format: true }).build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Iceblink",
      "@_xmlns": "http://www.topografix.com/GPX/1/1",
      metadata: { name },
      wpt: waypoints,
      trk: segments.length > 0 ? { name, trkseg: segments } : undefined,
    },
  });
}
