import { DAY_MS, HOUR_MS } from "../../../app/constants/units";
import { MAX_DIARY_LENGTH } from "../../../app/types/diary";
import type { AppDriver } from "../../automation/appDriver";
import { fillSightingForm } from "../fillSightingForm";
import { buildLongText } from "../longText";
import type { Scenario } from "../scenario";

const DIARY_LABEL = "Diary note for 9 January 2027";

const openJourney = (app: AppDriver) => app.pressControls("Journey");

async function openJourneyAfter(app: AppDriver, durationMs: number): Promise<void> {
  await app.advanceClock(durationMs);
  await openJourney(app);
}

async function writeNote(app: AppDriver, text: string, expectedStatus: RegExp): Promise<void> {
  await app.pressControls("Journey", DIARY_LABEL);
  await app.fillField(DIARY_LABEL, text);
  await app.scrollToText(expectedStatus);
}

export const scenarios: Scenario[] = [
  { name: "journey-no-voyage", initialData: "none", runSteps: openJourney },
  { name: "journey-first-day", initialData: "emptyVoyage", runSteps: openJourney },
  {
    name: "journey-before-start",
    initialData: "emptyVoyage",
    runSteps: (app) => openJourneyAfter(app, -3 * DAY_MS),
  },
  { name: "journey-filled", initialData: "sampleVoyage", runSteps: openJourney },
  {
    name: "journey-partly-estimated",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await openJourneyAfter(app, 10 * HOUR_MS);
      await app.scrollToText(/^Partly estimated/);
    },
  },
  {
    name: "journey-photos",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await fillSightingForm(app);
      await app.pressControls("Save");
      await app.findControl("Log sighting").waitFor();
      await app.pressControls("Back", "Back", "Journey");
      await app.findControl("Photo of Chinstrap Penguin").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "journey-diary-saved",
    initialData: "sampleVoyage",
    runSteps: (app) => writeNote(app, "Gentoo chicks on every nest.", /^Saved/),
  },
  {
    name: "journey-diary-too-long",
    initialData: "sampleVoyage",
    runSteps: (app) => writeNote(app, buildLongText(MAX_DIARY_LENGTH + 1), /^Not saved/),
  },
  {
    name: "journey-diary-failed",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.fillDisk();
      await writeNote(app, "Gentoo chicks on every nest.", /^Not saved/);
    },
  },
];
