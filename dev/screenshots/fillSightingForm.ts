import path from "node:path";

import type { AppDriver } from "../automation/appDriver";

const PHOTO_PATH = path.join(__dirname, "../../assets/images/hero.webp");

/** Opens the form from Home, and enters a count and two photos. */
export async function fillSightingForm(app: AppDriver): Promise<void> {
  await app.pressControls("Species", /^Chinstrap Penguin/, "Log sighting");
  await app.fillField("Count", "12");
  await app.chooseFiles("Library", [PHOTO_PATH, PHOTO_PATH]);
  await app.findControl("Remove photo 2").waitFor();
}
