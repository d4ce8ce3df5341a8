import { fillSightingForm } from "../fillSightingForm";
import { buildLongText } from "../longText";
import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  { name: "sighting-form-filled", initialData: "sampleVoyage", runSteps: fillSightingForm },
  {
    name: "sighting-form-picker",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("My Sightings", "Log sighting", "Species"),
  },
  {
    name: "sighting-form-invalid",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.pressControls("My Sightings", "Log sighting");
      await app.fillField("Count", "0");
      await app.pressControls("Save");
    },
  },
  {
    name: "sighting-form-unknown",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.pressControls("My Sightings", "Log sighting", "Species", "Unknown");
      await app.fillField("What did it look like?", "Orca");
      await app.pressControls("Check this name online");
    },
  },
  {
    name: "sighting-form-denied",
    initialData: "emptyVoyage",
    async runSteps(app) {
      await app.denyPermissions();
      await app.pressControls("My Sightings", "Log sighting", "Camera");
      await app.scrollToText("No position");
    },
  },
  {
    name: "sighting-form-save-failed",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await fillSightingForm(app);
      await app.fillDisk();
      await app.pressControls("Save");
    },
  },
  {
    name: "sighting-form-discard-dialog",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("My Sightings", "Log sighting", "Increase count", "Back"),
  },
  {
    name: "sighting-first-of-species",
    initialData: "emptyVoyage",
    runSteps: (app) => app.pressControls("Species", "Gentoo Penguin", "Log sighting", "Save"),
  },
  { name: "sighting-list-empty", initialData: "none", runSteps: (app) => app.pressControls("My Sightings") },
  {
    name: "sighting-list-filled",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("My Sightings"),
  },
  {
    name: "sighting-delete-dialog",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("My Sightings", "Delete Leopard Seal"),
  },
  {
    name: "sighting-detail",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("My Sightings", /^Killer Whale/),
  },
  {
    name: "sighting-detail-photos",
    initialData: "emptyVoyage",
    async runSteps(app) {
      await fillSightingForm(app);
      await app.pressControls("Save");
      await app.findText("Your sightings").waitFor();
      await app.pressControls("Back", "Back", "My Sightings", /^Chinstrap Penguin/);
    },
  },
  {
    name: "sighting-detail-longest-text",
    initialData: "emptyVoyage",
    async runSteps(app) {
      await app.pressControls("My Sightings", "Log sighting", "Species", "Unknown");
      await app.fillField("What did it look like?", buildLongText(200));
      await app.fillField("Behaviour note", buildLongText(500));
      await app.pressControls("Save", /^Falklands/);
    },
  },
];
