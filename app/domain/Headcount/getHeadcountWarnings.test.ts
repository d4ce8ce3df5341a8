import { buildHeadcountEntries } from "../../../tests/helpers/checklistFactories";
import { getHeadcountWarnings } from "./getHeadcountWarnings";
import { summarizeHeadcount } from "./summarizeHeadcount";

function listMessages(rows, site?) {
  return getHeadcountWarnings(summarizeHeadcount(buildHeadcountEntries(...rows)), site).map(
    ({ message }) => message,
  );
}

describe("getHeadcountWarnings", () => {
  it("accepts 100 passengers with 5 staff and crew", () => {
    expect(listMessages([["out", 100, 5, 3]])).toEqual([]);
  });

  it("warns above 100 passengers", () => {
    expect(listMessages([["out", 101, 6]])).toEqual(["101 passengers ashore at once. The limit is 100."]);
  });

  it("applies the limit to the peak and not to the total", () => {
    expect(
      listMessages([
        ["out", 100, 5],
        ["back", 100],
        ["out", 100],
      ]),
    ).toEqual([]);
  });

  it("applies a stricter site limit and states its year", () => {
    expect(listMessages([["out", 61, 4]], { maxVisitorsAshore: { value: 60, year: 2018 } })).toEqual([
      "61 passengers ashore at once. This site's limit was 60 in 2018: check the current guideline.",
    ]);
  });

  it("keeps the limit of 100 at a site that allows more", () => {
    expect(listMessages([["out", 120, 6]], { maxVisitorsAshore: { value: 200 } })).toEqual([
      "120 passengers ashore at once. The limit is 100.",
    ]);
  });

  it("warns above 20 passengers per guide, without counting crew as guides", () => {
    expect(listMessages([["out", 21, 1, 2]])).toEqual([
      "21 passengers ashore with 1 staff. The rule is one guide for every 20.",
    ]);
  });

  it("warns if the guides left before the passengers", () => {
    expect(
      listMessages([
        ["out", 10, 1],
        ["back", 0, 1],
        ["back", 10],
      ]),
    ).toEqual(["10 passengers ashore with no staff. The rule is one guide for every 20."]);
  });

  it("warns if more came back than went out", () => {
    expect(
      listMessages([
        ["out", 10, 1],
        ["back", 12, 1],
      ]),
    ).toEqual(["2 people counted back but not out."]);
  });
});
