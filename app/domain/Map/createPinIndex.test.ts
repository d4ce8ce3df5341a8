import { buildSighting } from "../../../tests/helpers/factories";
import { createPinIndex } from "./createPinIndex";

const POSITION = { lat: -64.8, lon: -63 };
const VIEWPORT = { ...POSITION, zoom: 7, width: 390, height: 700 };

it("has no pin for a sighting without a position (R5)", () => {
  expect(createPinIndex([buildSighting()]).getPins({ ...VIEWPORT, lat: 0, lon: 0 })).toEqual([]);
});

it("divides a cluster at its expansion zoom", () => {
  const index = createPinIndex([buildSighting(POSITION), buildSighting({ ...POSITION, lat: -64.83 })]);
  const [cluster] = index.getPins(VIEWPORT);

  const zoom = index.getExpansionZoom(cluster, VIEWPORT);

  expect(index.getPins({ ...VIEWPORT, zoom })).toHaveLength(2);
});

it("has no expansion zoom for sightings at one position", () => {
  const index = createPinIndex([buildSighting(POSITION), buildSighting(POSITION)]);

  expect(index.getExpansionZoom(index.getPins(VIEWPORT)[0], VIEWPORT)).toBeNull();
});

it("lists every sighting of a cluster", () => {
  const index = createPinIndex(Array.from({ length: 30 }, () => buildSighting(POSITION)));

  expect(index.getSightings(index.getPins(VIEWPORT)[0])).toHaveLength(30);
});

it("covers a cluster with the sighting that has a photo", () => {
  const sightingWithPhoto = buildSighting({ ...POSITION, photos: ["photos/a.jpg"] });
  const index = createPinIndex([buildSighting(POSITION), sightingWithPhoto, buildSighting(POSITION)]);

  expect(index.getPins(VIEWPORT)[0].coverSighting).toBe(sightingWithPhoto);
});

it("finds pins on both sides of 180°", () => {
  const index = createPinIndex([178, -178].map((lon) => buildSighting({ lat: -77, lon })));

  expect(index.getPins({ ...VIEWPORT, lat: -77, lon: 180 })).toHaveLength(2);
});
