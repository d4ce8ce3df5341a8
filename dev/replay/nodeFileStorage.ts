import fs from "node:fs";
import nodePath from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { FileStorage } from "../../app/types/deviceServices";

/** A FileStorage on the real file system, under `rootDirectory`. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const resolvePath = (path: string) => nodePath.join(rootDirectory, path);
  const readStats = (path: string) => fs.statSync(resolvePath(path), { throwIfNoEntry: false });
  const removeTree = (path: string) => fs.rmSync(resolvePath(path), { recursive: true, force: true });

  function prepareDestination(path: string): string {
    fs.mkdirSync(nodePath.dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  function moveTree(absoluteSourcePath: string, destinationPath: string): void {
    fs.accessSync(absoluteSourcePath);
    removeTree(destinationPath);
    fs.renameSync(absoluteSourcePath, prepareDestination(destinationPath));
  }

  return {
    readText: async (path) => fs.readFileSync(resolvePath(path), "utf8"),
    readBytes: async (path) => fs.readFileSync(resolvePath(path)),
    writeText: async (path, text) => fs.writeFileSync(prepareDestination(path), text),
    appendBytes: async (path, bytes) => fs.appendFileSync(prepareDestination(path), bytes),
    move: async (sourcePath, destinationPath) => moveTree(resolvePath(sourcePath), destinationPath),
    moveFromUri: async (sourceUri, destinationPath) => moveTree(fileURLToPath(sourceUri), destinationPath),
    remove: async (path) => removeTree(path),
    listNames: async (path) => (readStats(path)?.isDirectory() ? fs.readdirSync(resolvePath(path)) : []),
    getUri: (path) => pathToFileURL(resolvePath(path)).href,

    async getSize(path) {
      const stats = readStats(path);
      return stats?.isFile() ? stats.size : null;
    },
  };
}
