import type { PositionSource } from "../../app/types/deviceServices";
import type { LocationStatus, PositionFix } from "../../app/types/position";

interface Watcher {
  onFix(fix: PositionFix): void;
  onError(): void;
}

export interface FakePositionSource extends PositionSource {
  status: LocationStatus;
  /** The status after the permission prompt. */
  promptResult: LocationStatus;
  /** The prompt also appears while `status` is "denied", as on Android after "Only this time". */
  canAskAgain: boolean;
  isBackgroundAvailable: boolean;
  isBackgroundActive: boolean;
  watchers: Set<Watcher>;
  /** Resolves when every watcher has handled `fix`. */
  emitFix(fix: PositionFix): Promise<void>;
  /** Ends every watch, as an error does on iOS. */
  emitError(): void;
}

export function createFakePositionSource(): FakePositionSource {
  const source: FakePositionSource = {
    status: "undetermined",
    promptResult: "granted",
    canAskAgain: false,
    isBackgroundAvailable: true,
    isBackgroundActive: false,
    watchers: new Set(),
    getStatus: async () => source.status,

    async requestPermission() {
      if (source.status === "undetermined" || source.canAskAgain) source.status = source.promptResult;
    },

    async watchPosition(onFix, onError) {
      if (source.status === "denied") throw new Error("Location permission is denied");
      const watcher = { onFix, onError };
      source.watchers.add(watcher);
      return () => source.watchers.delete(watcher);
    },

    async startBackgroundUpdates() {
      if (!source.isBackgroundAvailable) throw new Error("Background location updates are unavailable");
      source.isBackgroundActive = true;
    },

    async stopBackgroundUpdates() {
      source.isBackgroundActive = false;
    },

    async emitFix(fix) {
      await Promise.all([...source.watchers].map((watcher) => watcher.onFix(fix)));
    },

    emitError() {
      const watchers = [...source.watchers];
      source.watchers.clear();
      for (const watcher of watchers) watcher.onError();
    },
  };
  return source;
}
