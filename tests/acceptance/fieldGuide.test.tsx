import { screen, within } from "@testing-library/react-native";
import { HOUR_MS } from "../../app/constants/units";
import { SPECIES_CATALOG } from "../../app/content/speciesCatalog";
import { SPECIES_PHOTOS } from "../../app/content/speciesPhotos";
import { addMilliseconds } from "../../app/domain/Time/instant";
import { buildPositionFix } from "../helpers/factories";
import {
  advanceTime,
  fillField,
  getControl,
  getField,
  pressControls,
  renderApp,
  renderAppWithVoyage,
  runActionAndFlush,
} from "../helpers/renderApp";

const PAULET_ISLAND = { lat: -63.58, lon: -55.79 };
const CHINSTRAP_ANSWERS = ["Penguin", "Knee to thigh high", "Black", "White", "Next", "White face"];
const SHAG_ANSWERS = ["Other bird", "Not sure", "Not sure", "Long, snaky neck"];

async function answerQuestions(device, labels) {
  for (const label of labels) {
    await pressControls(label);
    await advanceTime(device, 300);
  }
}

async function identifySpecies(device, labels) {
  await pressControls("Species", "What did I see?");
  await answerQuestions(device, labels);
}

function receiveFix(device, overrides) {
  return runActionAndFlush(() => device.stores.position.receiveFix(buildPositionFix(overrides)));
}

const getFirstLogButton = () => screen.getAllByRole("button", { name: /^Log sighting: / })[0];
const getListedSpecies = () => screen.UNSAFE_getAllByProps({ testID: "species-list" })[0].props.data;

describe("acceptance check 1: a fresh install has the illustrated catalogue offline", () => {
  it("offers to start a voyage on Home", async () => {
    await renderApp();

    expect(getControl("Start a voyage")).toBeOnTheScreen();
  });

  it("lists at least 135 species", async () => {
    await renderApp();

    await pressControls("Species");

    expect(getListedSpecies().length).toBeGreaterThanOrEqual(135);
  });

  // SpeciesImage has this test id only when the species' file was resolved by `require`.
  it("shows a bundled image for every species", async () => {
    await renderApp();
    await pressControls("Species");

    for (const { id, scientificName } of SPECIES_CATALOG) {
      await fillField("Search species", scientificName);

      expect(within(screen.getByTestId("species-list")).getByTestId(`species-image-${id}`)).toBeOnTheScreen();
    }
  });
});

describe("licensed photos", () => {
  afterEach(() => SPECIES_PHOTOS.delete("gentoo-penguin"));

  it("come before the illustrations, with their credit", async () => {
    SPECIES_PHOTOS.set("gentoo-penguin", [{ asset: 1, author: "Test Author", licence: "CC BY 4.0" }]);
    await renderApp();

    await pressControls("Gentoo Penguin");

    expect(screen.getByText("Photo: Test Author · CC BY 4.0 · 1 of 3")).toBeOnTheScreen();
  });
});

describe("What did I see?", () => {
  it("ranks the described species first without a voyage or a position", async () => {
    await identifySpecies(await renderApp(), CHINSTRAP_ANSWERS);

    expect(getFirstLogButton()).toHaveAccessibleName("Log sighting: Chinstrap Penguin");
  });

  it("logs a sighting of a match", async () => {
    const device = await renderAppWithVoyage();
    await identifySpecies(device, CHINSTRAP_ANSWERS);

    await pressControls("Log sighting: Chinstrap Penguin", "Save");

    expect(device.records.sightings.getState().records).toMatchObject([{ speciesId: "chinstrap-penguin" }]);
  });

  it("names an unknown sighting in its open form, keeping the other input", async () => {
    const device = await renderAppWithVoyage();
    await identifySpecies(device, ["Show matches", "Log as unknown"]);
    await fillField("Count", "7");
    await answerQuestions(device, ["What did I see?", ...CHINSTRAP_ANSWERS]);

    await pressControls("Log sighting: Chinstrap Penguin", "Save");

    expect(device.records.sightings.getState().records).toMatchObject([
      { speciesId: "chinstrap-penguin", count: 7 },
    ]);
  });

  it("describes an unknown sighting with the answers", async () => {
    await identifySpecies(await renderAppWithVoyage(), [...SHAG_ANSWERS, "Log as unknown"]);

    expect(getField("What did it look like?")).toHaveDisplayValue("Other bird · Long, snaky neck");
  });

  it("ranks by the region of the last fix", async () => {
    const device = await renderApp();
    await receiveFix(device, { lat: -53.5, lon: -38 });

    await identifySpecies(device, SHAG_ANSWERS);

    expect(getFirstLogButton()).toHaveAccessibleName("Log sighting: South Georgia Shag");
  });

  it("ranks by a region that the user chooses", async () => {
    await identifySpecies(await renderApp(), SHAG_ANSWERS);

    await pressControls("Anywhere. Change region", "Falkland Islands");

    expect(getFirstLogButton()).toHaveAccessibleName("Log sighting: Imperial Shag");
  });

  it("says when no species fits every answer", async () => {
    await identifySpecies(await renderApp(), ["Penguin", "Not sure", "Green", "Show matches"]);

    expect(screen.getByText("Nothing fits every answer")).toBeOnTheScreen();
  });

  it("steps back to the previous answer", async () => {
    await identifySpecies(await renderApp(), ["Penguin", "Hip high", "Back"]);

    expect(getControl("Hip high")).toBeChecked();
  });

  it("advances one question on a double tap", async () => {
    const device = await renderApp();
    await identifySpecies(device, ["Penguin"]);

    await pressControls("Not sure", "Not sure");
    await advanceTime(device, 1000);

    expect(screen.getByText("Question 3 of 4")).toBeOnTheScreen();
  });
});

describe("Likely here", () => {
  it("names the region and the nearby site on Home", async () => {
    await receiveFix(await renderApp(), PAULET_ISLAND);

    expect(screen.getByText("Weddell Sea · near Paulet Island")).toBeOnTheScreen();
  });

  it("opens Species List with the site's breeding species first", async () => {
    await receiveFix(await renderApp(), PAULET_ISLAND);

    await pressControls("View all: Likely here");

    expect(getListedSpecies().slice(0, 3)).toMatchObject([
      { id: "wilsons-storm-petrel" },
      { id: "antarctic-shag" },
      { id: "adelie-penguin" },
    ]);
  });

  it("marks a likely species on Species Detail", async () => {
    await receiveFix(await renderApp(), PAULET_ISLAND);

    await pressControls("Adélie Penguin");

    expect(screen.getByText("Likely here")).toBeOnTheScreen();
  });

  it("marks no species without a position", async () => {
    await renderApp();

    await pressControls("Gentoo Penguin");

    expect(screen.queryByText("Likely here")).toBeNull();
  });

  it("falls back to Often seen when the fix is over 12 hours old", async () => {
    const device = await renderApp();
    const recordedAt = addMilliseconds(device.services.clock.getInstant(), -13 * HOUR_MS);

    await receiveFix(device, { ...PAULET_ISLAND, recordedAt });

    expect(screen.getByRole("heading", { name: "Often seen" })).toBeOnTheScreen();
  });
});
