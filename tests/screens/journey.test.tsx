import { screen } from "@testing-library/react-native";
import { BUNDLED_SITES } from "../../app/content/bundledSites";
import { SPECIES_CATALOG } from "../../app/content/speciesCatalog";
import { LandingSiteDetailScreen } from "../../app/screens/LandingSiteDetailScreen";
import { AUTOSAVE_DELAY_MS } from "../../app/stores/Journey/createDiaryDraftStore";
import { addLanding } from "../helpers/landingRecords";
import {
  advanceTime,
  fillField,
  getControl,
  pressControls,
  renderApp,
  restartApp,
  runActionAndFlush,
} from "../helpers/renderApp";
import { logSighting } from "../helpers/sightingRecords";
import { clearStorageFault, fillDisk, startDeviceWithVoyage } from "../helpers/testDevice";
import { buildMeridianPoints } from "../helpers/trackFactories";

const DATE = "2027-01-09";
const DIARY_LABEL = "Diary note for 9 January 2027";
let device;

beforeEach(async () => {
  device = await startDeviceWithVoyage({ startDate: DATE });
});

async function openJourney() {
  await renderApp(device);
  await pressControls("Journey");
}

it("offers a voyage when there is none", async () => {
  await renderApp();

  await pressControls("Journey");

  expect(screen.getByText("Your story starts here")).toBeOnTheScreen();
});

describe("with an 8-hour gap in the track", () => {
  beforeEach(async () => {
    await device.records.track.mergePoints(
      buildMeridianPoints([
        [0, 0],
        [480, 80],
      ]),
    );
    await openJourney();
  });

  it("marks the day as partly estimated (R9)", () => {
    expect(screen.getByText(/^Partly estimated/)).toBeOnTheScreen();
  });

  it("shows the furthest south", () => {
    expect(screen.getByText("61°20′S")).toBeOnTheScreen();
  });

  it("shows kilometres in metric units", async () => {
    await runActionAndFlush(() => device.stores.settings.updateSettings({ units: "metric" }));

    expect(screen.getByLabelText("km: 148.2")).toBeOnTheScreen();
  });
});

it("opens the site of a landing", async () => {
  const [site] = BUNDLED_SITES;
  await addLanding(device, { siteName: site.name });
  await openJourney();

  await pressControls(site.name);

  expect(screen.UNSAFE_getByType(LandingSiteDetailScreen).props.route.params).toEqual({ siteId: site.id });
});

it("reveals the rest of a long tally", async () => {
  for (const { id } of SPECIES_CATALOG.slice(0, 6)) {
    await logSighting(device, { speciesId: id });
  }
  await openJourney();

  await pressControls("Show 3 more species");

  expect(screen.getAllByLabelText(/ × 1$/)).toHaveLength(6);
});

describe("diary", () => {
  const getSavedText = () => device.records.diary.getRecord(DATE)?.text;

  beforeEach(async () => {
    await openJourney();
    await pressControls(DIARY_LABEL);
    await fillField(DIARY_LABEL, "Orcas at dawn");
  });

  it("saves itself and survives a restart", async () => {
    await advanceTime(device, AUTOSAVE_DELAY_MS);

    await restartApp(device);
    await pressControls("Journey");

    expect(screen.getByText("Orcas at dawn")).toBeOnTheScreen();
  });

  it("saves when the screen is left straight after typing", async () => {
    await pressControls("Back");

    expect(getSavedText()).toBe("Orcas at dawn");
    expect(getControl("Settings")).toBeOnTheScreen();
  });

  it("shows a failed save and tries again", async () => {
    fillDisk(device);
    await advanceTime(device, AUTOSAVE_DELAY_MS);
    clearStorageFault(device);

    await pressControls("Try again");

    expect(getSavedText()).toBe("Orcas at dawn");
  });

  it("asks before leaving a note that cannot be saved", async () => {
    fillDisk(device);

    await pressControls("Back");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });
});
