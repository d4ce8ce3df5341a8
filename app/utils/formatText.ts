import type { Statistic } from "../types/statistic";

const NUMBER_FORMAT = new Intl.NumberFormat("en-GB");
const ONE_DECIMAL_FORMAT = new Intl.NumberFormat("en-GB", {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatOneDecimal(value: number): string {
  return ONE_DECIMAL_FORMAT.format(value);
}

function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 sighting" or "2,390 sightings". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** Joins the non-empty `parts` with middle dots. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function splitLines(text = ""): string[] {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}

/** "12 KB", "1.4 MB" or "150 MB", in the decimal units that phones show. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = kilobytes / 1000;
  return `${megabytes < 10 ? formatOneDecimal(megabytes) : formatNumber(Math.round(megabytes))} MB`;
}

/** 3 over "Landings". */
export function buildCountStatistic(count: number, singular: string): Statistic {
  return { value: formatNumber(count), label: pluralizeNoun(count, singular) };
}
