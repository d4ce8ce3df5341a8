/** A rejection handler for best-effort work whose failure loses nothing. */
export function ignoreError(): undefined {
  return undefined;
}
