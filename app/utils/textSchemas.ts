import { z } from "zod";
import { formatNumber } from "./formatText";

/** A trimmed form field that can be empty. `fieldName` starts the message that the user sees. */
export function buildTextSchema(fieldName: string, maxLength: number) {
  return z.string().trim().max(maxLength, formatLengthError(fieldName, maxLength));
}

export function buildRequiredTextSchema(fieldName: string, maxLength: number) {
  const error = `${fieldName} must be 1–${formatNumber(maxLength)} characters`;
  return z.string().trim().min(1, error).max(maxLength, error);
}

export function formatLengthError(fieldName: string, maxLength: number): string {
  return `${fieldName} must be at most ${formatNumber(maxLength)} characters`;
}
