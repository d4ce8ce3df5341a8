import { buildGraticule } from "./buildGraticule";

const SIZE = { width: 390, height: 400 };

it("labels parallels in degrees and minutes", () => {
  const { parallels } = buildGraticule({ lat: -64, lon: -62, zoom: 8, ...SIZE });

  expect(parallels.map(({ label }) => label)).toEqual(["64°30′S", "64°S", "63°30′S"]);
});

it("continues meridians across 180°", () => {
  const { meridians } = buildGraticule({ lat: -60, lon: 180, zoom: 8, ...SIZE });

  expect(meridians.map(({ label }) => label)).toEqual(["179°E", "180°W", "179°W"]);
});
