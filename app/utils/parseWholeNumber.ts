/** Parses digits with optional thousands separators ("1200", "1,200", "1 200"); otherwise returns null. */
export function parseWholeNumber(text: string): number | null {
  const isWholeNumber = /^(\d+|\d{1,3}([,\s]\d{3})+)$/.test(text.trim());
  return isWholeNumber ? Number(text.replace(/\D/g, "")) : null;
}
