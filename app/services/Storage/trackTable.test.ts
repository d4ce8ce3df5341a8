import { randomUUID } from "node:crypto";

import { buildTrackPoint, TEST_VOYAGE_ID } from "../../../tests/helpers/factories";
import { parseTrackTable, toTrackTable } from "./trackTable";

function storeAndLoadPoints(points) {
  return parseTrackTable(JSON.parse(JSON.stringify(toTrackTable(points))), TEST_VOYAGE_ID);
}

it.each([
  ["every digit of a coordinate", [buildTrackPoint({ lat: -64.12345678901234 })]],
  ["a speedKn and a heading of 0", [buildTrackPoint({ speedKn: 0, heading: 0 })]],
  ["a heading without a speedKn", [buildTrackPoint({ heading: 90 })]],
  [
    "the sourceDeviceId of interleaved points",
    [buildTrackPoint(), buildTrackPoint({ sourceDeviceId: randomUUID() }), buildTrackPoint()],
  ],
])("restores %s", (_, points) => {
  expect(storeAndLoadPoints(points)).toEqual(points);
});

it.each([
  ["no rows", { rows: undefined }],
  ["a truncated row", { rows: [[randomUUID(), 0]] }],
  ["a sourceIndex out of range", { sourceDeviceIds: [] }],
])("rejects a table with %s", (_, overrides) => {
  const table = { ...toTrackTable([buildTrackPoint()]), ...overrides };

  expect(() => parseTrackTable(table, TEST_VOYAGE_ID)).toThrow(TypeError);
});
