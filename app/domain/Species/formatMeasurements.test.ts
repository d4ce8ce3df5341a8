import { formatMeasurements } from "./formatMeasurements";

it.each([
  [{ lengthCm: { min: 1100, max: 1700 } }, "11–17", "Length, m"],
  [{ lengthCm: { min: 0.1, max: 0.2 } }, "1–2", "Length, mm"],
  [{ lengthCm: { max: 62 } }, "≤ 62", "Length, cm"],
  [{ lengthCm: { max: 95 }, wingspanCm: { min: 210, max: 250 } }, "2.1–2.5", "Wingspan, m"],
  [{ massKg: { min: 0.0337, max: 0.0411 } }, "34–41", "Weight, g"],
  [{ massKg: { min: 25_000, max: 40_000 } }, "25–40", "Weight, tonnes"],
])("formats %j as %s", (species, value, label) => {
  expect(formatMeasurements(species)).toEqual([{ value, label }]);
});
