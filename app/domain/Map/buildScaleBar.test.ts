import { buildScaleBar } from "./buildScaleBar";

it.each([
  ["nautical", "20 nm", 85.3],
  ["metric", "20 km", 46],
])("chooses a round length in %s units", (units, label, width) => {
  expect(buildScaleBar({ lat: -64, lon: -62, zoom: 8 }, units)).toEqual({
    label,
    width: expect.closeTo(width, 1),
  });
});
