import { buildHeadcountEntries } from "../../../tests/helpers/checklistFactories";
import { formatImbalance } from "./formatHeadcount";
import { summarizeHeadcount } from "./summarizeHeadcount";

const ROTATIONS = [
  ["out", 0, 5, 1],
  ["out", 100],
  ["back", 100],
  ["out", 80],
  ["back", 80],
  ["back", 0, 5, 1],
];

function summarizeRows(...rows) {
  return summarizeHeadcount(buildHeadcountEntries(...rows));
}

describe("summarizeHeadcount", () => {
  it("is balanced without entries", () => {
    expect(summarizeRows()).toMatchObject({ isBalanced: true, peakCount: 0 });
  });

  it("sums all rotations as landed", () => {
    expect(summarizeRows(...ROTATIONS).landed).toEqual({ passengerCount: 180, staffCount: 5, crewCount: 1 });
  });

  it("takes the peak from the largest rotation", () => {
    expect(summarizeRows(...ROTATIONS)).toMatchObject({ peakCount: 106, peakPassengerCount: 100 });
  });

  it("ignores boats without passengers for the first and last time", () => {
    expect(summarizeRows(...ROTATIONS)).toMatchObject({
      firstPassengerOutAt: "2027-01-09T15:01:00.000Z",
      lastPassengerBackAt: "2027-01-09T15:04:00.000Z",
    });
  });

  it("does not depend on the order of the entries", () => {
    const entries = buildHeadcountEntries(...ROTATIONS);

    expect(summarizeHeadcount([...entries].reverse())).toEqual(summarizeHeadcount(entries));
  });

  it("reports one passenger ashore for 90 out and 89 back", () => {
    expect(summarizeRows(["out", 90], ["back", 89])).toMatchObject({
      isBalanced: false,
      stillAshore: { passengerCount: 1 },
    });
  });

  it("does not offset a missing passenger with surplus staff", () => {
    expect(summarizeRows(["out", 10, 1], ["back", 9, 2]).stillAshore.passengerCount).toBe(1);
  });

  it("is unbalanced if more came back than went out", () => {
    expect(summarizeRows(["out", 10], ["back", 11]).isBalanced).toBe(false);
  });
});

describe("formatImbalance", () => {
  it("states both totals", () => {
    expect(formatImbalance(summarizeRows(["out", 90], ["back", 89]))).toBe("90 out, 89 back");
  });

  it("names the missing role if the totals are equal", () => {
    expect(formatImbalance(summarizeRows(["out", 10, 1], ["back", 9, 2]))).toBe(
      "1 passenger not counted back",
    );
  });
});
