import { selectChecklistTemplate } from "../../app/content/checklistTemplates";
import { addDayItems, openSchedule } from "../../dev/automation/planDriver";
import { expectVisible, openTestApp } from "./openTestApp";

const MEALS = [
  { time: "07:00", title: "Breakfast", type: "meal" },
  { time: "12:30", title: "Lunch", type: "meal" },
  { time: "19:30", title: "Dinner", type: "meal" },
];
const REQUIRED_CHECKS = selectChecklistTemplate(undefined)
  .items.filter(({ required }) => required)
  .map(({ text }) => text);

async function openMealSchedule() {
  const app = await openTestApp("emptyVoyage");
  await addDayItems(app, MEALS);
  await openSchedule(app);
  return app;
}

async function dragRow({ page }, fromIndex, toIndex) {
  const handles = page.getByTestId("drag-handle");
  await handles.nth(fromIndex).hover();
  const { x, y, width, height } = await handles.nth(toIndex).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 60 });
  await page.mouse.up();
}

/** Waits until the rows are drawn in the order of `titles`. The list positions them absolutely. */
async function expectRowOrder({ page }, titles) {
  const isOrdered = page.waitForFunction((expectedTitles) => {
    const rows = Array.from(document.querySelectorAll('[aria-label^="Edit "]'));
    rows.sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y);
    return expectedTitles.every((title, index) => rows[index]?.ariaLabel.endsWith(title));
  }, titles);
  await expect(isOrdered).resolves.toBeDefined();
}

it("runs one landing from planning to a completed checklist", async () => {
  const app = await openTestApp("emptyVoyage");
  await openSchedule(app);

  await app.pressControls("Add item", "Landing site");
  await app.fillField("Search sites", "neko");
  await app.pressControls("Neko Harbour");
  await app.pickDateTime("Time", "15:00");
  await app.pickDateTime("Last boat", "17:30");
  await app.pressControls("Save item", "Start checklist");
  for (const direction of ["Boat out", "Boat back"])
    await app.pressControls(direction, "9", "Staff", "1", "Save");
  await app.pressControls(...REQUIRED_CHECKS, "Complete", "Mark landing as done", "Back");

  await expectVisible(app.findControl("Checklist completed"));
  await expectVisible(
    app.page.getByRole("checkbox", { name: "Done: Landing at Neko Harbour", checked: true }),
  );
});

it("stores the order after a row is dragged", async () => {
  const app = await openMealSchedule();

  await dragRow(app, 0, 2);
  await app.pressControls("Back", "Schedule");

  await expectRowOrder(app, ["Lunch", "Dinner", "Breakfast"]);
});

it("returns a dragged row to its stored index when the save fails", async () => {
  const app = await openMealSchedule();
  await app.fillDisk();

  await dragRow(app, 0, 2);

  await expectVisible(app.findText("Couldn't save"));
  await expectRowOrder(app, ["Breakfast", "Lunch", "Dinner"]);
});
