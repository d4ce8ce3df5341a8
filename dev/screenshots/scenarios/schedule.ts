import { HOUR_MS } from "../../../app/constants/units";
import { MAX_SCHEDULE_NOTES_LENGTH, MAX_TITLE_LENGTH } from "../../../app/types/schedule";
import type { AppDriver } from "../../automation/appDriver";
import { addDayItems, openSchedule } from "../../automation/planDriver";
import { buildLongText } from "../longText";
import type { Scenario } from "../scenario";

const NEKO_ROW = "Edit 15:00 Landing at Neko Harbour";

function buildScheduleScenario(name: string, runSteps: (app: AppDriver) => Promise<unknown>): Scenario {
  return {
    name: `schedule-${name}`,
    initialData: "sampleVoyage",
    runSteps: (app) => openSchedule(app).then(() => runSteps(app)),
  };
}

async function advanceHours(app: AppDriver, hourCount: number, expectedText: string): Promise<void> {
  await app.advanceClock(hourCount * HOUR_MS);
  await app.scrollToText(expectedText);
}

export const scenarios: Scenario[] = [
  { name: "schedule-day", initialData: "sampleVoyage", runSteps: openSchedule },
  buildScheduleScenario("cancelled", (app) => app.pressControls("Friday 8 January")),
  buildScheduleScenario("empty", (app) => app.pressControls("Monday 11 January")),
  buildScheduleScenario("reorder", (app) => app.pressControls("Reorder")),
  buildScheduleScenario("copy-day", (app) =>
    app.pressControls("Sunday 10 January", "Copy a day", "Landing at Cuverville Island"),
  ),
  buildScheduleScenario("editor-invalid", (app) => app.pressControls("Add item", "Save item")),
  buildScheduleScenario("editor-cancelled", (app) => app.pressControls(NEKO_ROW, "Cancelled")),
  buildScheduleScenario("editor-site-picker", (app) => app.pressControls("Add item", "Landing site")),
  buildScheduleScenario("editor-save-failed", async (app) => {
    await app.fillDisk();
    await app.pressControls(NEKO_ROW, "Save item");
  }),
  buildScheduleScenario("delete-with-checklist", (app) =>
    app.pressControls(/^(Start checklist|Checklist ·)/, "Back", NEKO_ROW, "Delete item"),
  ),
  {
    name: "schedule-longest-text",
    initialData: "emptyVoyage",
    async runSteps(app) {
      const texts = {
        title: buildLongText(MAX_TITLE_LENGTH),
        notes: buildLongText(MAX_SCHEDULE_NOTES_LENGTH),
      };
      await addDayItems(app, [{ ...texts, time: "21:30", endTime: "05:30", type: "zodiac" }]);
      await openSchedule(app);
    },
  },
  { name: "day-plan-today", initialData: "sampleVoyage", runSteps: (app) => app.pressControls("Full day") },
  {
    name: "day-plan-empty",
    initialData: "emptyVoyage",
    runSteps: (app) => app.pressControls("No plan for today yet"),
  },
  { name: "next-today-upcoming", initialData: "sampleVoyage" },
  { name: "next-today-no-plan", initialData: "emptyVoyage" },
  {
    name: "next-today-ashore",
    initialData: "sampleVoyage",
    runSteps: (app) => advanceHours(app, 2, "Recap and tomorrow's plan"),
  },
  {
    name: "next-today-evening",
    initialData: "sampleVoyage",
    runSteps: (app) => advanceHours(app, 8, "Tomorrow"),
  },
  {
    name: "next-today-finished",
    initialData: "sampleVoyage",
    runSteps: (app) => advanceHours(app, 24, "Nothing more today"),
  },
];
