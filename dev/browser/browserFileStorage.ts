import { del, entries, set } from "idb-keyval";

import type { FileStorage } from "../../app/types/deviceServices";
import { createTaskQueue } from "../../app/utils/taskQueue";
import { createMemoryFileStorage } from "../fakes/memoryFileStorage";

/** The in-memory storage, mirrored to IndexedDB so that data survives a reload. */
export function createBrowserFileStorage(): FileStorage {
  const memory = createMemoryFileStorage();
  const queue = createTaskQueue();
  const objectUrls = new WeakMap<Uint8Array, string>();
  const pathsByObjectUrl = new Map<string, string>();

  void queue.enqueue(async () => {
    for (const [path, bytes] of await entries<string, Uint8Array>()) memory.files.set(path, bytes);
  });

  function persistChanges(changeFiles: () => Promise<void>): Promise<void> {
    return queue.enqueue(async () => {
      const previousFiles = new Map(memory.files);
      await changeFiles();
      for (const path of new Set([...memory.files.keys(), ...previousFiles.keys()])) {
        const bytes = memory.files.get(path);
        if (bytes === previousFiles.get(path) || path.startsWith("cache/")) continue;
        await (bytes ? set(path, bytes) : del(path));
      }
    });
  }

  return {
    readText: (path) => queue.enqueue(() => memory.readText(path)),
    readBytes: (path) => queue.enqueue(() => memory.readBytes(path)),
    listNames: (path) => queue.enqueue(() => memory.listNames(path)),
    getSize: (path) => queue.enqueue(() => memory.getSize(path)),
    writeText: (path, text) => persistChanges(() => memory.writeText(path, text)),
    appendBytes: (path, bytes) => persistChanges(() => memory.appendBytes(path, bytes)),
    move: (sourcePath, destinationPath) => persistChanges(() => memory.move(sourcePath, destinationPath)),
    moveFromUri: (uri, destinationPath) =>
      persistChanges(() => memory.moveFromUri(pathsByObjectUrl.get(uri) ?? uri, destinationPath)),
    remove: (path) => persistChanges(() => memory.remove(path)),

    /** A photo gets an object URL, which an image element can display. */
    getUri(path) {
      const bytes = memory.files.get(path);
      if (!bytes || !path.endsWith(".jpg")) return memory.getUri(path);
      const objectUrl =
        objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()], { type: "image/jpeg" }));
      objectUrls.set(bytes, objectUrl);
      pathsByObjectUrl.set(objectUrl, path);
      return objectUrl;
    },
  };
}
