/** 40 code points are at most 160 bytes, which leaves room for the other parts within the limit of 255. */
const MAX_PART_LENGTH = 40;

function sanitizeNamePart(namePart: string): string {
  const words = namePart.replace(/['’]/g, "").match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return [...words.join("-")].slice(0, MAX_PART_LENGTH).join("").replace(/-$/, "");
}

/** Joins the letters and digits of `nameParts`, which can be users' text: "Ross-Sea-trip-report.pdf". */
export function buildFileName(nameParts: readonly string[], extension: string): string {
  const baseName = nameParts.map(sanitizeNamePart).filter(Boolean).join("-");
  return `${baseName || "Iceblink"}.${extension}`;
}
