import { statSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { findSpecies } from "../../app/content/speciesCatalog";
import { readCsvRows } from "../csv/readCsvRows";

export interface PhotoCredit {
  speciesId: string;
  /** The absolute path of the source photo. */
  file: string;
  author: string;
  licence: string;
}

const requiredCellSchema = z.string("is required");
const captionCellSchema = requiredCellSchema.transform((text) => text.replace(/[\s\p{Cc}]+/gu, " ").trim());

function isFile(filePath: string): boolean {
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ?? false;
}

/** Reads `sourceDirectory`/credits.csv. Throws one error that names every invalid row. */
export function readCredits(sourceDirectory: string): PhotoCredit[] {
  const creditsPath = path.join(sourceDirectory, "credits.csv");
  if (!isFile(creditsPath)) throw new Error(`${creditsPath} does not exist.`);

  const rowSchema = z.object({
    speciesId: requiredCellSchema.toLowerCase().refine(findSpecies, "no species has this id"),
    file: requiredCellSchema
      .transform((file) => path.resolve(sourceDirectory, file.replaceAll("\\", "/")))
      .refine(isFile, "no such file"),
    author: captionCellSchema,
    licence: captionCellSchema,
  });
  const errors: string[] = [];
  const credits = readCsvRows(creditsPath, rowSchema, (rowLabel, reason) =>
    errors.push(`${rowLabel}: ${reason}`),
  );
  if (errors.length > 0) throw new Error(errors.join("\n"));
  if (credits.length === 0) throw new Error(`${creditsPath} lists no photos.`);
  return credits;
}
