import { BUSY_DAY } from "../../../dev/fixtures/busyDay";
import { issueCodes, issuePlan, startDeviceWithSchedule } from "../../../tests/helpers/scheduleDevice";
import { renderPlanHtml } from "./renderPlanHtml";

it("prints every code", async () => {
  const device = await startDeviceWithSchedule(BUSY_DAY);
  const codes = issueCodes(device);

  expect(renderPlanHtml(issuePlan(device), codes).match(/<svg/g)).toHaveLength(codes.length);
});

it.each(["title", "notes", "cancellationReason"])("prints markup in %s as text (R2)", async (fieldName) => {
  const item = {
    time: "09:00",
    title: "Landing",
    type: "landing",
    status: "cancelled",
    [fieldName]: "<b>Ice",
  };
  const device = await startDeviceWithSchedule([item]);

  expect(renderPlanHtml(issuePlan(device), [])).toContain("&#60;b&#62;Ice");
});
