import { checklistRunSchema, HEADCOUNT_ITEM_ID } from "../types/checklist";
import { CHECKLIST_TEMPLATES } from "./checklistTemplates";

describe.each(CHECKLIST_TEMPLATES)("the $name template", ({ items }) => {
  it("has items that a run can store", () => {
    expect(checklistRunSchema.shape.items.parse(items)).toEqual(items);
  });

  it("has unique item ids", () => {
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  });

  it.each(["influenza-watch", "influenza-result", "boots", "distance", "visitor-limit", HEADCOUNT_ITEM_ID])(
    "requires the item %s",
    (id) => {
      expect(items).toContainEqual(expect.objectContaining({ id, required: true }));
    },
  );
});
