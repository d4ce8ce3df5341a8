import { PHONE_VIEWPORT } from "../../dev/automation/appDriver";
import { openTestApp } from "./openTestApp";

/** What a keyboard leaves of a small phone. The root KeyboardAvoidingView shrinks the app as a smaller window does. */
const HEIGHT_ABOVE_KEYBOARD = 320;

it("keeps a sheet's field above a keyboard that leaves less space than the sheet needs", async () => {
  const app = await openTestApp("sampleVoyage");
  await app.openGuideDashboard();
  await app.pressControls("Open checklist", "Skip: Headcount out and in");
  await app.page.getByRole("textbox", { name: "Reason" }).click();

  await app.page.setViewportSize({ ...PHONE_VIEWPORT, height: HEIGHT_ABOVE_KEYBOARD });

  const isFieldVisible = () => document.activeElement.getBoundingClientRect().bottom <= window.innerHeight;
  await expect(app.page.waitForFunction(isFieldVisible)).resolves.toBeDefined();
});
