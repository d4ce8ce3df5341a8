import { screen } from "@testing-library/react-native";
import { openGuideDashboard, pressControls, renderApp, renderAppWithVoyage } from "../helpers/renderApp";

describe("without a voyage", () => {
  it.each(["Journey", "Sync"])("%s offers to start one", async (controlName) => {
    await renderApp();

    await pressControls(controlName, "Start a voyage");

    expect(screen.getByText("Start a new voyage")).toBeOnTheScreen();
  });

  it.each(["Quick Log", "Schedule", "Checklist", "Trip Report"])(
    "the guide's %s offers to start one",
    async (controlName) => {
      await openGuideDashboard(await renderApp());

      await pressControls(controlName, "Start a voyage");

      expect(screen.getByText("Start a new voyage")).toBeOnTheScreen();
    },
  );
});

describe("without a position", () => {
  it("Home says so", async () => {
    await renderAppWithVoyage();

    expect(screen.getByText("No position yet")).toBeOnTheScreen();
  });

  it.each([
    ["Quick Log", "No position"],
    ["Landing Sites", "76 sites · A to Z"],
  ])("%s shows %j", async (controlName, expectedText) => {
    await openGuideDashboard(await renderAppWithVoyage());

    await pressControls(controlName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
