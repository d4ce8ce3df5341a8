type FieldTypes<Item> = { [Field in keyof Item]?: "string" | "number" };

/**
 * Checks the types of `fieldTypes` in each element of `data`. Records pass their full schema when they
 * are written; repeating that check on load would dominate start-up time.
 */
export function parseStoredArray<Item>(data: unknown, fieldTypes: FieldTypes<Item>): Item[] {
  if (!Array.isArray(data)) throw new TypeError("data is not an array");
  for (const [field, expectedType] of Object.entries(fieldTypes)) {
    if (!data.every((item) => typeof item[field] === expectedType)) {
      throw new TypeError(`data has an element whose ${field} is not a ${expectedType}`);
    }
  }
  return data;
}
