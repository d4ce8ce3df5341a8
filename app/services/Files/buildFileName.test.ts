import { buildFileName } from "./buildFileName";

describe("buildFileName", () => {
  it.each([
    ["Terre Adélie 2027", "Terre-Adélie-2027-journey.zip"],
    ["../../Shackleton’s route: 50% <b>?", "Shackletons-route-50-b-journey.zip"],
    ["南極の旅", "南極の旅-journey.zip"],
    ["🐧❄️", "journey.zip"],
  ])("turns %s into %s", (voyageName, expectedName) => {
    expect(buildFileName([voyageName, "journey"], "zip")).toBe(expectedName);
  });

  it("stays within 255 bytes for the longest voyage name", () => {
    expect(Buffer.byteLength(buildFileName(["𠀀".repeat(80), "journey"], "zip"))).toBeLessThan(255);
  });
});
