import { buildSightingDraft, TEST_INSTANT } from "../../../tests/helpers/factories";
import { buildSightingFormSchema, toSightingFields } from "./sightingForm";

function getErrorMessages(overrides) {
  const { error } = buildSightingFormSchema(() => TEST_INSTANT).safeParse(buildSightingDraft(overrides));
  return error?.issues.map(({ message }) => message) ?? [];
}

it.each(["", "0", "-1", "1.5", "1,5", "10000", "1e3", "many"])("rejects the count %j", (countText) => {
  expect(getErrorMessages({ countText })).toEqual(["Count must be 1–9999"]);
});

it.each([
  [" 3 ", 3],
  ["007", 7],
  ["1,200", 1200],
  ["9 999", 9999],
])("reads the count %j as %d", (countText, expectedCount) => {
  expect(toSightingFields(buildSightingDraft({ countText })).count).toBe(expectedCount);
});

it("requires a species or Unknown", () => {
  expect(getErrorMessages({ speciesId: null })).toEqual(["Choose a species, or Unknown"]);
});

it("rejects a description of spaces", () => {
  expect(getErrorMessages({ speciesId: null, isUnknown: true, unknownDescription: "  " })).toEqual([
    "Describe what you saw",
  ]);
});

it("rejects a note of 501 characters", () => {
  expect(getErrorMessages({ note: "a".repeat(501) })).toEqual(["Note must be at most 500 characters"]);
});

it("rejects a time in the future", () => {
  expect(getErrorMessages({ observedAt: "2027-01-09T16:00:00.000Z" })).toEqual(["That time hasn't come yet"]);
});

it("drops the description once a species is chosen", () => {
  expect(
    toSightingFields(buildSightingDraft({ unknownDescription: "Penguin" })).unknownDescription,
  ).toBeUndefined();
});
