import type { AppDriver } from "../../automation/appDriver";
import type { Scenario } from "../scenario";

const BIRD_ANSWERS = ["Other bird", "Like a pigeon", "Black", "White", "Next", "White patches on the wings"];

function buildIdentifyScenario(
  name: string,
  controlNames: (string | RegExp)[],
  visibleText?: string,
): Scenario {
  return {
    name: `identify-${name}`,
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.pressControls("Species", "What did I see?", ...controlNames);
      if (visibleText) await app.scrollToText(visibleText);
    },
  };
}

const openLikelyList = (app: AppDriver) => app.pressControls("View all: Likely here");

export const scenarios: Scenario[] = [
  buildIdentifyScenario("kind", []),
  buildIdentifyScenario("size", BIRD_ANSWERS.slice(0, 1), "How big was it?"),
  buildIdentifyScenario("colors", BIRD_ANSWERS.slice(0, 4), "What were its main colours?"),
  buildIdentifyScenario("feature-bird", BIRD_ANSWERS.slice(0, 5), "Dark all over"),
  buildIdentifyScenario("feature-penguin", ["Penguin", "Hip high", "Black", "Next"], "What stood out most?"),
  buildIdentifyScenario("results-top", BIRD_ANSWERS),
  buildIdentifyScenario("results-end", BIRD_ANSWERS, "None of these?"),
  buildIdentifyScenario("results-no-exact-match", [
    "Penguin",
    "Hip high",
    "Green",
    "Orange",
    "Next",
    "Orange or yellow ear patch",
  ]),
  buildIdentifyScenario("region", ["Show matches", /Change region/]),
  { name: "likely-home", initialData: "sampleVoyage", runSteps: (app) => app.scrollToText("Likely here") },
  { name: "likely-no-position", initialData: "none", runSteps: (app) => app.scrollToText("Often seen") },
  { name: "likely-list", initialData: "sampleVoyage", runSteps: openLikelyList },
];
