import JSZip from "jszip";
import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { CANCELLED_TASK } from "../../../tests/helpers/factories";
import { fillDisk } from "../../../tests/helpers/testDevice";
import { sharePdf, shareZip } from "./shareExport";
import { TaskCancelledError, UNOBSERVED_TASK } from "./taskControl";

const PHOTO_BYTES = Uint8Array.from({ length: 50_000 }, (_, index) => index % 251);
const ENTRIES = [
  { name: "notes.csv", readContent: () => "Adélie 🐧" },
  { name: "empty.csv", readContent: () => "" },
  { name: "photos/first.jpg", readContent: async () => PHOTO_BYTES },
];

describe("shareZip", () => {
  it("shares an archive with the content of every entry", async () => {
    const services = createFakeServices();

    await shareZip(services, ["Ross Sea"], ENTRIES, UNOBSERVED_TASK);

    const zip = await JSZip.loadAsync(services.fileSharer.sharedFiles[0].bytes, { checkCRC32: true });
    expect(await zip.file("notes.csv").async("string")).toBe("Adélie 🐧");
    expect(await zip.file("empty.csv").async("string")).toBe("");
    expect(await zip.file("photos/first.jpg").async("uint8array")).toEqual(PHOTO_BYTES);
  });

  it("reports progress after each entry", async () => {
    const reportProgress = jest.fn();

    await shareZip(createFakeServices(), ["Ross Sea"], ENTRIES, { ...UNOBSERVED_TASK, reportProgress });

    expect(reportProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1, 1]);
  });

  it("shares nothing when cancelled", async () => {
    const services = createFakeServices();

    await expect(shareZip(services, ["Ross Sea"], ENTRIES, CANCELLED_TASK)).rejects.toThrow(
      TaskCancelledError,
    );

    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  it("leaves no file when cancelled", async () => {
    const services = createFakeServices();

    await expect(shareZip(services, ["Ross Sea"], ENTRIES, CANCELLED_TASK)).rejects.toThrow(
      TaskCancelledError,
    );

    expect(services.disk.files.size).toBe(0);
  });

  it("leaves no file when the disk is full", async () => {
    const services = createFakeServices();
    fillDisk({ services });

    await expect(shareZip(services, ["Ross Sea"], ENTRIES, UNOBSERVED_TASK)).rejects.toThrow("diskFull");

    expect(services.disk.files.size).toBe(0);
  });

  it("keeps a shared file until the next export", async () => {
    const services = createFakeServices();

    await shareZip(services, ["first"], ENTRIES, UNOBSERVED_TASK);
    await shareZip(services, ["second"], ENTRIES, UNOBSERVED_TASK);

    expect([...services.disk.files.keys()]).toEqual(["cache/temporary/exports/second.zip"]);
  });
});

describe("sharePdf", () => {
  it("shares the rendered PDF under a readable name", async () => {
    const services = createFakeServices();

    await sharePdf(services, ["Ross Sea", "trip report"], "<p>Report</p>", UNOBSERVED_TASK);

    expect(services.fileSharer.sharedFiles).toMatchObject([
      { name: "Ross-Sea-trip-report.pdf", mimeType: "application/pdf" },
    ]);
  });
});
