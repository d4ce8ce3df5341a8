import { CANCELLED_TASK, MARKUP_NOTE } from "../../../tests/helpers/factories";
import { readSharedText } from "../../../tests/helpers/sharedFiles";
import { addPhoto, addSightings } from "../../../tests/helpers/sightingRecords";
import { startDeviceWithVoyage } from "../../../tests/helpers/testDevice";
import { buildJourney } from "../../domain/Journey/buildJourney";
import { EMPTY_TRACK } from "../../domain/Track/buildTrack";
import { TaskCancelledError, UNOBSERVED_TASK } from "../Files/taskControl";
import { shareJourneyBook } from "./shareJourneyBook";

const GENTOO_THUMBNAIL = 2;

async function startDeviceWithPhoto(voyageOverrides = {}, sightingOverrides = {}) {
  const device = await startDeviceWithVoyage(voyageOverrides);
  const photoName = await addPhoto(device);
  await addSightings(device, { photos: [photoName], ...sightingOverrides });
  return device;
}

async function exportBook(device, { diaryText = "", task = UNOBSERVED_TASK } = {}) {
  const { voyage, records, services } = device;
  const sightings = records.sightings.getState().records;
  const diaryNotes = [{ date: "2027-01-06", text: diaryText }];
  const journey = buildJourney(
    { voyage, sightings, diaryNotes, track: EMPTY_TRACK, landings: [] },
    voyage.endDate,
  );
  const speciesImages = new Map([["gentoo-penguin", { thumbnail: GENTOO_THUMBNAIL }]]);
  await shareJourneyBook(
    services,
    { voyage, journey, sites: [], units: "nautical", coverAsset: 1, speciesImages },
    task,
  );
  return readSharedText(device);
}

/** The fakes write text in place of image data. */
function decodeImages(bookHtml, imageType) {
  return [...bookHtml.matchAll(new RegExp(`image/${imageType};base64,([^"]*)`, "g"))].map(([, data]) =>
    atob(data),
  );
}

describe("shareJourneyBook", () => {
  it("prints the days that have a record, in order", async () => {
    const bookHtml = await exportBook(await startDeviceWithPhoto(), { diaryText: "Rough seas" });

    expect(bookHtml.match(/Day \d+|Rough seas/g)).toEqual(["Day 2", "Rough seas", "Day 5"]);
  });

  it("embeds a photo scaled to 900 px", async () => {
    expect(decodeImages(await exportBook(await startDeviceWithPhoto()), "jpeg")).toEqual([
      expect.stringMatching(/\.jpg at 900 px$/),
    ]);
  });

  it("scales photos further to stay within the 15 MiB that Android prints", async () => {
    const device = await startDeviceWithPhoto();
    const { fileStorage, imageResizer } = device.services;
    imageResizer.resizeToJpeg = async (_sourceUri, maxEdgePx) => {
      await fileStorage.appendBytes("cache/scaled.jpg", new Uint8Array(15 * maxEdgePx ** 2));
      return fileStorage.getUri("cache/scaled.jpg");
    };

    expect((await exportBook(device)).length).toBeLessThan(15 * 2 ** 20);
  });

  it("prints each sighting's note once, with or without a photo", async () => {
    const device = await startDeviceWithPhoto({}, { note: "On a nest" });
    await addSightings(device, { note: "Porpoising" });

    expect((await exportBook(device)).match(/On a nest|Porpoising/g)).toEqual(["Porpoising", "On a nest"]);
  });

  it("illustrates the species list", async () => {
    const [, speciesList] = (await exportBook(await startDeviceWithPhoto())).split("1 species seen");

    expect(decodeImages(speciesList, "webp")).toEqual([String(GENTOO_THUMBNAIL)]);
  });

  it("turns no user text into markup (R2)", async () => {
    const unidentified = { speciesId: undefined, unknownDescription: MARKUP_NOTE, note: MARKUP_NOTE };
    const device = await startDeviceWithPhoto({ name: MARKUP_NOTE, shipName: MARKUP_NOTE }, unidentified);

    expect(await exportBook(device, { diaryText: MARKUP_NOTE })).not.toContain("<b>");
  });

  it("says that a photo that cannot be scaled is not printed", async () => {
    const device = await startDeviceWithPhoto();
    device.services.imageResizer.resizeToJpeg = () => Promise.reject(new Error("Invalid image"));

    expect(await exportBook(device)).toContain("1 photo");
  });

  it("leaves only the book in the cache", async () => {
    const device = await startDeviceWithPhoto();

    await exportBook(device);

    expect([...device.services.disk.files.keys()].filter((path) => path.startsWith("cache/"))).toEqual([
      "cache/temporary/exports/Antarctic-Peninsula-journey-book.pdf",
    ]);
  });

  it("shares nothing when cancelled", async () => {
    const device = await startDeviceWithPhoto();

    await expect(exportBook(device, { task: CANCELLED_TASK })).rejects.toThrow(TaskCancelledError);

    expect(device.services.fileSharer.sharedFiles).toEqual([]);
  });
});
