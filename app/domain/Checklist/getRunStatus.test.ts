import {
  buildChecklistEntry,
  buildChecklistRun,
  buildHeadcountEntries,
} from "../../../tests/helpers/checklistFactories";
import { HEADCOUNT_ITEM_ID } from "../../types/checklist";
import { getRunStatus } from "./getRunStatus";

describe("getRunStatus", () => {
  it.each([
    ["a tick", { checked: true }, true],
    ["a skip reason", { checked: false, skipReason: "No landing gear used" }, true],
    ["a removed tick", { checked: false }, false],
    ["a skip reason of spaces", { checked: false, skipReason: " \n " }, false],
    ["a tick in another run", { runId: "another-run" }, false],
  ])("derives canComplete from a required item with %s", (_description, overrides, expected) => {
    expect(getRunStatus(buildChecklistRun(), [buildChecklistEntry(overrides)], []).canComplete).toBe(
      expected,
    );
  });

  it("can complete with an open optional item", () => {
    const run = buildChecklistRun({ items: [{ id: "notes", text: "Notes taken", required: false }] });

    expect(getRunStatus(run, [], []).canComplete).toBe(true);
  });

  it("is not completed once a merged entry removes a required tick", () => {
    const run = buildChecklistRun({ state: "completed" });

    expect(getRunStatus(run, [buildChecklistEntry({ checked: false })], []).isCompleted).toBe(false);
  });
});

describe("the headcount item", () => {
  const run = buildChecklistRun({ items: [{ id: HEADCOUNT_ITEM_ID, text: "Headcount", required: true }] });
  const tick = buildChecklistEntry({ itemId: HEADCOUNT_ITEM_ID });
  const differingCounts = buildHeadcountEntries(["out", 90], ["back", 89]);

  it("counts as ticked without any recorded boat", () => {
    expect(getRunStatus(run, [tick], []).items[0].state).toBe("ticked");
  });

  it("does not count as ticked while the counts differ", () => {
    expect(getRunStatus(run, [tick], differingCounts).items[0].state).toBe("open");
  });

  it("counts as ticked once the counts balance", () => {
    const headcounts = buildHeadcountEntries(["out", 90], ["back", 89], ["back", 1]);

    expect(getRunStatus(run, [tick], headcounts).items[0].state).toBe("ticked");
  });

  it("lets a skip reason complete the run while the counts differ", () => {
    const skip = { ...tick, checked: false, skipReason: "The gangway count shows everyone aboard" };

    expect(getRunStatus(run, [skip], differingCounts).canComplete).toBe(true);
  });
});
