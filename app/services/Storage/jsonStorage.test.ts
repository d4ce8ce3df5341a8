import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { createJsonStorage, NewerFormatError } from "./jsonStorage";

const PATH = "documents/notes.json";

async function createStorageWithTwoVersions() {
  const { fileStorage, storageFaults, disk } = createFakeServices();
  const onCorruptFile = jest.fn();
  const storage = createJsonStorage(fileStorage, onCorruptFile);
  await storage.writeFile(PATH, "first");
  await storage.writeFile(PATH, "second");
  return { storage, fileStorage, storageFaults, disk, onCorruptFile };
}

it("reads the last version", async () => {
  const { storage } = await createStorageWithTwoVersions();

  expect(await storage.readFile(PATH, String)).toBe("second");
});

it.each([0, 1, 2, 3, 4])(
  "keeps the last version when a write is terminated at operation %d (R3)",
  async (index) => {
    const { storage, storageFaults } = await createStorageWithTwoVersions();
    storageFaults.fault = { kind: "termination", fromOperation: storageFaults.operationCount + index };

    await expect(storage.writeFile(PATH, "third")).rejects.toThrow("termination");

    expect(await storage.readFile(PATH, String)).toBe("second");
  },
);

it("leaves no temporary file on a full disk", async () => {
  const { storage, storageFaults, disk } = await createStorageWithTwoVersions();
  storageFaults.fault = { kind: "diskFull" };

  await expect(storage.writeFile(PATH, "third")).rejects.toThrow("diskFull");

  expect((await disk.listNames("documents")).sort()).toEqual(["notes.json", "notes.json.bak"]);
});

describe.each([
  ["empty", new Uint8Array()],
  ["truncated", new TextEncoder().encode('{"formatVersion":1,"da')],
  ["truncated inside a character", new TextEncoder().encode('{"data":"🐧').slice(0, -1)],
])("a file that is %s (R3)", (_description, bytes) => {
  async function readCorruptFile() {
    const context = await createStorageWithTwoVersions();
    context.disk.files.set(PATH, bytes);
    return { ...context, data: await context.storage.readFile(PATH, String) };
  }

  it("is replaced by its backup", async () => {
    expect((await readCorruptFile()).data).toBe("first");
  });

  it("is kept as .corrupt", async () => {
    expect((await readCorruptFile()).disk.files.get(`${PATH}.corrupt`)).toEqual(bytes);
  });

  it("is reported", async () => {
    expect((await readCorruptFile()).onCorruptFile).toHaveBeenCalledWith(PATH);
  });
});

it("rejects a file with a newer formatVersion", async () => {
  const { storage, disk } = await createStorageWithTwoVersions();
  await disk.writeText(PATH, '{"formatVersion":2,"data":"future"}');

  await expect(storage.readFile(PATH, String)).rejects.toThrow(NewerFormatError);
});

it("rejects on an I/O error instead of using the backup", async () => {
  const { storage, fileStorage } = await createStorageWithTwoVersions();
  fileStorage.readText = fileStorage.readBytes = () => Promise.reject(new Error("I/O error"));

  await expect(storage.readFile(PATH, String)).rejects.toThrow("I/O error");
});

it("lists a file of which only the backup exists", async () => {
  const { storage, disk } = await createStorageWithTwoVersions();
  await disk.remove(PATH);

  expect(await storage.listFiles("documents")).toEqual([PATH]);
});
