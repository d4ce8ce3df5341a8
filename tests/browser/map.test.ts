import { openTestApp } from "./openTestApp";

it("moves the map with a drag", async () => {
  const app = await openTestApp("sampleVoyage");
  await app.pressControls("Map");
  const site = app.findControl("Cuverville Island, visited");
  const initialBox = await site.boundingBox();

  await app.page.mouse.move(60, 200);
  await app.page.mouse.down();
  await app.page.mouse.move(60, 320, { steps: 12 });

  expect((await site.boundingBox()).y - initialBox.y).toBeGreaterThan(60);
});
