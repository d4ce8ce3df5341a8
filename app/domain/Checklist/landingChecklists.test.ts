import {
  buildChecklistRun,
  buildHeadcountEntries,
  TEST_RUN_ID,
} from "../../../tests/helpers/checklistFactories";
import { buildScheduleItem } from "../../../tests/helpers/factories";
import { getRunStatus } from "./getRunStatus";
import {
  buildLandingChecklists,
  formatLandingTime,
  isChecklistOpen,
  selectLandingsWithoutRun,
} from "./landingChecklists";

const landing = buildScheduleItem({ id: TEST_RUN_ID });

function buildChecklist(scheduleItems, headcounts = []) {
  return buildLandingChecklists([getRunStatus(buildChecklistRun(), [], headcounts)], scheduleItems, [])[0];
}

describe("isChecklistOpen", () => {
  it("is true for the incomplete run of a planned landing", () => {
    expect(isChecklistOpen(buildChecklist([landing]))).toBe(true);
  });

  it("is false once the landing is cancelled", () => {
    expect(isChecklistOpen(buildChecklist([{ ...landing, status: "cancelled" }]))).toBe(false);
  });

  it("is true for a deleted landing while someone is ashore", () => {
    expect(isChecklistOpen(buildChecklist([], buildHeadcountEntries(["out", 0, 2])))).toBe(true);
  });
});

describe("selectLandingsWithoutRun", () => {
  it("excludes started landings, cancelled landings and other types", () => {
    const unstartedLanding = buildScheduleItem();
    const items = [
      landing,
      unstartedLanding,
      buildScheduleItem({ status: "cancelled" }),
      buildScheduleItem({ type: "meal" }),
    ];

    expect(selectLandingsWithoutRun(items, [buildChecklist(items)])).toEqual([unstartedLanding]);
  });
});

describe("formatLandingTime", () => {
  it.each([
    ["2027-01-09", "Today 15:00"],
    ["2027-01-08", "Tomorrow 15:00"],
    ["2027-01-10", "Sat 9 Jan 15:00"],
  ])("formats a landing of 9 January on %s", (today, expectedText) => {
    expect(formatLandingTime(landing, today)).toBe(expectedText);
  });
});
