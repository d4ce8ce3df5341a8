import type { FileStorage } from "../../app/types/deviceServices";

interface StorageFault {
  /** "diskFull" fails whatever needs space; "termination" fails every change, as if the process had ended. */
  kind: "diskFull" | "termination";
  /** The value of `operationCount` from which the fault applies; 0 if absent. */
  fromOperation?: number;
}

export interface FaultControl {
  fault: StorageFault | null;
  /** The number of mutating operations so far. A move counts as two: the deletion and the rename. */
  operationCount: number;
}

/** Wraps `storage` so that `control.fault` fails its operations. A failed write leaves half of its content. */
export function injectStorageFaults(storage: FileStorage, control: FaultControl): FileStorage {
  async function beginOperation(writePartialContent?: () => Promise<void>): Promise<void> {
    const operationIndex = control.operationCount++;
    const { kind, fromOperation = 0 } = control.fault ?? {};
    if (!kind || operationIndex < fromOperation) return;
    if (kind === "diskFull" && !writePartialContent) return;
    if (kind === "diskFull" || operationIndex === fromOperation) await writePartialContent?.();
    throw new Error(`Injected fault ${kind} at operation ${operationIndex}`);
  }

  /** A rename needs no space, but creating the missing parent directory of `path` does. */
  async function beginDirectoryCreation(path: string): Promise<void> {
    const { kind, fromOperation = 0 } = control.fault ?? {};
    if (kind !== "diskFull" || control.operationCount < fromOperation) return;
    const siblingNames = await storage.listNames(path.slice(0, path.lastIndexOf("/")));
    if (siblingNames.length === 0) throw new Error(`Injected fault diskFull at the directory of ${path}`);
  }

  async function beginMove(destinationPath: string): Promise<void> {
    await beginOperation();
    await storage.remove(destinationPath);
    await beginOperation();
  }

  return {
    ...storage,

    async writeText(path, text) {
      await beginOperation(() => storage.writeText(path, text.slice(0, text.length / 2)));
      await storage.writeText(path, text);
    },

    async appendBytes(path, bytes) {
      await beginOperation(() => storage.appendBytes(path, bytes.slice(0, bytes.length / 2)));
      await storage.appendBytes(path, bytes);
    },

    async move(sourcePath, destinationPath) {
      await beginDirectoryCreation(destinationPath);
      await beginMove(destinationPath);
      await storage.move(sourcePath, destinationPath);
    },

    async moveFromUri(sourceUri, destinationPath) {
      await beginMove(destinationPath);
      await storage.moveFromUri(sourceUri, destinationPath);
    },

    async remove(path) {
      await beginOperation();
      await storage.remove(path);
    },
  };
}
