import { addDayItems, openSchedule, scanImages } from "../../dev/automation/planDriver";
import { BUSY_DAY } from "../../dev/fixtures/busyDay";
import { expectVisible, openTestApp } from "./openTestApp";

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, pixelRatio: 2 };

async function captureCodes(app) {
  await app.pressControls("Share", "Pause");
  const caption = await app.findText(/^Code \d+ of \d+$/).textContent();
  const codeCount = Number(caption.split(" ").at(-1));
  const screenshots = [];
  while (screenshots.length < codeCount) {
    screenshots.push(await app.page.screenshot());
    await app.pressControls("Next code");
  }
  return screenshots;
}

it("decodes a 15-item day from phone-size screenshots in reverse order", async () => {
  const guide = await openTestApp("emptyVoyage", SMALL_PHONE.pixelRatio);
  await guide.page.setViewportSize(SMALL_PHONE.viewport);
  await addDayItems(guide, BUSY_DAY);
  await openSchedule(guide);
  const screenshots = await captureCodes(guide);
  const traveller = await openTestApp("none");

  await traveller.pressControls("Scan the day's plan");
  await scanImages(traveller, screenshots.toReversed());
  await traveller.pressControls("Import", "Not now");

  for (const { title } of BUSY_DAY) await expectVisible(traveller.findText(title));
});
