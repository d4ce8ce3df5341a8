import { randomBytes, randomUUID } from "node:crypto";

import { createMemoryFileStorage } from "../../dev/fakes/memoryFileStorage";
import { expoFileStorage } from "./expoFileStorage";

describe.each([
  ["the Expo adapter", expoFileStorage],
  ["the fake", createMemoryFileStorage()],
])("FileStorage: %s", (_name, storage) => {
  let directory;
  let path;

  beforeEach(async () => {
    directory = `documents/${randomUUID()}`;
    path = `${directory}/nested/file.txt`;
    await storage.writeText(path, "Adélie 🐧");
  });

  it("reads the text that it wrote", async () => {
    expect(await storage.readText(path)).toBe("Adélie 🐧");
  });

  it("replaces a longer text completely", async () => {
    await storage.writeText(path, "A");

    expect(await storage.readText(path)).toBe("A");
  });

  it("rejects reading a missing file", async () => {
    await expect(storage.readText(`${directory}/missing.txt`)).rejects.toThrow();
  });

  it("appends bytes to a new file", async () => {
    const bytesPath = `cache/${randomUUID()}/file.bin`;
    await storage.appendBytes(bytesPath, Uint8Array.of(1, 2));
    await storage.appendBytes(bytesPath, Uint8Array.of(3));

    expect([...(await storage.readBytes(bytesPath))]).toEqual([1, 2, 3]);
  });

  it("reads every byte of a file of several megabytes", async () => {
    const bytes = randomBytes(2_500_000);
    await storage.appendBytes(`${directory}/large.bin`, bytes);

    expect(bytes.equals(await storage.readBytes(`${directory}/large.bin`))).toBe(true);
  });

  it("reports the size in bytes", async () => {
    expect(await storage.getSize(path)).toBe(12);
  });

  it("reports no size for a directory", async () => {
    expect(await storage.getSize(directory)).toBeNull();
  });

  it("lists files and directories", async () => {
    await storage.writeText(`${directory}/other.txt`, "");

    expect((await storage.listNames(directory)).sort()).toEqual(["nested", "other.txt"]);
  });

  it("overwrites the destination of a move", async () => {
    await storage.writeText(`${directory}/other.txt`, "new");

    await storage.move(`${directory}/other.txt`, path);

    expect(await storage.readText(path)).toBe("new");
  });

  it("removes the source of a move", async () => {
    await storage.move(path, `${directory}/other.txt`);

    expect(await storage.getSize(path)).toBeNull();
  });

  it("moves a directory with its files", async () => {
    await storage.move(`${directory}/nested`, `${directory}/trash/nested`);

    expect(await storage.listNames(`${directory}/trash/nested`)).toEqual(["file.txt"]);
  });

  it("moves a file by its URI into a new directory", async () => {
    await storage.moveFromUri(storage.getUri(path), `${directory}/photos/file.txt`);

    expect(await storage.readText(`${directory}/photos/file.txt`)).toBe("Adélie 🐧");
  });

  it("removes a directory tree", async () => {
    await storage.remove(directory);

    expect(await storage.listNames(directory)).toEqual([]);
  });

  it("accepts removing a missing path", async () => {
    await expect(storage.remove(`${directory}/missing`)).resolves.toBeUndefined();
  });
});
