import { parseArgs } from "node:util";

import { MAX_OFFSET_MINUTES, MIN_OFFSET_MINUTES, utcOffsetSchema } from "../../app/types/time";

const USAGE =
  "Usage: npm run -s replay -- [--track FILE] [--sightings FILE] [--utc-offset MINUTES] [--import FILE]... [--output-directory DIRECTORY]";
const OPTIONS = {
  track: { type: "string" },
  sightings: { type: "string" },
  "utc-offset": { type: "string" },
  import: { type: "string", multiple: true },
  "output-directory": { type: "string" },
} as const;

export interface ReplayOptions {
  trackPath?: string;
  sightingsPath?: string;
  offsetMinutes: number;
  importPaths: string[];
  outputDirectory?: string;
}

export function parseReplayOptions(args: string[]): ReplayOptions {
  // Strict mode would refuse a negative value such as "--utc-offset -180".
  const { values, positionals } = parseArgs({ args, options: OPTIONS, strict: false });
  const hasInvalidOption = Object.entries(values).some(
    ([name, value]) => !(name in OPTIONS) || [value].flat().includes(true),
  );
  if (hasInvalidOption || positionals.length > 0) throw new Error(USAGE);

  const offsetMinutes = Number(values["utc-offset"] ?? 0);
  if (!utcOffsetSchema.shape.offsetMinutes.safeParse(offsetMinutes).success) {
    throw new Error(
      `--utc-offset must be whole minutes from ${MIN_OFFSET_MINUTES} to ${MAX_OFFSET_MINUTES}, not "${values["utc-offset"]}".`,
    );
  }
  return {
    trackPath: values.track?.toString(),
    sightingsPath: values.sightings?.toString(),
    offsetMinutes,
    importPaths: (values.import ?? []).map(String),
    outputDirectory: values["output-directory"]?.toString(),
  };
}
