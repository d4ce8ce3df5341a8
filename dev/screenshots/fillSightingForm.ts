import type { AppDriver } from "../automation/appDriver";
import { SAMPLE_PHOTO_PATH } from "../fixtures/samplePhoto";

/** Opens the form from Home, and enters a count and two photos. */
export async function fillSightingForm(app: AppDriver): Promise<void> {
  await app.pressControls("Species", /^Chinstrap Penguin/, "Log sighting");
  await app.fillField("Count", "12");
  await app.chooseFiles("Library", [SAMPLE_PHOTO_PATH, SAMPLE_PHOTO_PATH]);
  await app.findControl("Remove photo 2").waitFor();
}
