import type { MeasurementRange, Species } from "../../types/species";
import type { Statistic } from "../../types/statistic";

/** A display unit that applies to ranges whose maximum is at least `minValue` base units. */
interface DisplayUnit {
  symbol: string;
  baseUnitCount: number;
  minValue: number;
}

const LENGTH_UNITS: DisplayUnit[] = [
  { symbol: "m", baseUnitCount: 100, minValue: 150 },
  { symbol: "cm", baseUnitCount: 1, minValue: 2 },
  { symbol: "mm", baseUnitCount: 0.1, minValue: 0 },
];

const MASS_UNITS: DisplayUnit[] = [
  { symbol: "tonnes", baseUnitCount: 1000, minValue: 1000 },
  { symbol: "kg", baseUnitCount: 1, minValue: 1 },
  { symbol: "g", baseUnitCount: 0.001, minValue: 0 },
];

function formatRange(name: string, range: MeasurementRange | undefined, units: DisplayUnit[]) {
  const unit = range && units.find(({ minValue }) => range.max >= minValue);
  if (!unit) return [];
  const formatValue = (value: number) => String(Number((value / unit.baseUnitCount).toPrecision(2)));
  const values = new Set([range.min ?? range.max, range.max].map(formatValue));
  return [
    {
      value: `${range.min === undefined ? "≤ " : ""}${[...values].join("–")}`,
      label: `${name}, ${unit.symbol}`,
    },
  ];
}

/** Returns the wingspan or length, and the weight, to two significant figures because sizes are approximate. */
export function formatMeasurements(species: Species): Statistic[] {
  const size = species.wingspanCm
    ? formatRange("Wingspan", species.wingspanCm, LENGTH_UNITS)
    : formatRange(species.lengthLabel ?? "Length", species.lengthCm, LENGTH_UNITS);
  return [...size, ...formatRange("Weight", species.massKg, MASS_UNITS)];
}
