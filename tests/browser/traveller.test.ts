import { SAMPLE_PHOTO_PATH } from "../../dev/fixtures/samplePhoto";
import { expectVisible, openTestApp } from "./openTestApp";

it("follows the ship after a new voyage is started", async () => {
  const app = await openTestApp("none");

  await app.pressControls("Start a voyage");
  await app.fillField("Voyage name", "Weddell Sea");
  await app.pressControls("Save voyage", "Start tracking");

  await expectVisible(app.findText(/^Tracking · last fix/));
});

it("keeps a sighting's photo after a reload", async () => {
  const app = await openTestApp("emptyVoyage");
  await app.pressControls("Species", "Gentoo Penguin", "Log sighting");
  await app.chooseFiles("Library", [SAMPLE_PHOTO_PATH]);
  await app.findControl("Remove photo 1").waitFor();
  await app.pressControls("Save");
  await app.findText("Your first Gentoo Penguin!").waitFor();

  await app.page.reload();
  await app.pressControls("My Sightings");

  await expectVisible(app.page.locator('img[src^="blob:"]').last());
});

it("chooses a species in the picker sheet", async () => {
  const app = await openTestApp("emptyVoyage");
  await app.pressControls("My Sightings", "Log sighting", "Species");

  await app.fillField("Search species", "orca");
  await app.pressControls("Killer Whale", "Save");

  await expectVisible(app.findControl(/^Killer Whale · ×/));
});

it("loads the sample voyage from the dev controls", async () => {
  const app = await openTestApp("none");

  await app.pressControls("Dev controls", "Load sample voyage");

  await expectVisible(app.findText(/^Day 5 of 11/));
});
