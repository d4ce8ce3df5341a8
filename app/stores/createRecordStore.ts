import type { ZodType } from "zod";
import { createStore } from "zustand/vanilla";

import { advanceSyncFields, createSyncFields, isLiveRecord } from "../domain/Records/syncFields";
import { parseStoredArray } from "../services/Storage/parseStoredArray";
import type { Entry, RecordContent, SyncFields, Tombstone } from "../types/record";
import { groupByKey, indexById } from "../utils/collections";
import type { StoreContext } from "./storeContext";

/** One file for all records, or a directory with one file per UTC day of `createdAt`. */
type RecordLocation = { filePath: string } | { dailyDirectory: string };

export type RecordStore<SyncedRecord extends SyncFields> = ReturnType<typeof createRecordStore<SyncedRecord>>;

/** A store of synced records. Its state changes only after the file is written; a failed write rejects. */
export function createRecordStore<SyncedRecord extends SyncFields>(
  context: StoreContext,
  schema: ZodType<SyncedRecord>,
  location: RecordLocation,
) {
  type StoredEntry = Entry<SyncedRecord>;
  type Content = RecordContent<SyncedRecord>;

  const { services, jsonStorage, writeQueue, getEditContext } = context;
  const store = createStore<{ records: readonly SyncedRecord[] }>(() => ({ records: [] }));
  const entriesById = new Map<string, StoredEntry>();
  const liveRecordsById = new Map<string, SyncedRecord>();
  const entriesByPath = new Map<string, StoredEntry[]>();

  function getEntryPath(entry: StoredEntry): string {
    if ("filePath" in location) return location.filePath;
    return `${location.dailyDirectory}/${entry.createdAt.slice(0, 10)}.json`;
  }

  function cacheFile(path: string, entries: StoredEntry[], changedEntries = entries): void {
    entriesByPath.set(path, entries);
    for (const entry of changedEntries) {
      entriesById.set(entry.id, entry);
      if (isLiveRecord(entry)) liveRecordsById.set(entry.id, entry);
      else liveRecordsById.delete(entry.id);
    }
  }

  function getEntries(): StoredEntry[] {
    return [...entriesById.values()];
  }

  function getRecord(id: string): SyncedRecord | undefined {
    return liveRecordsById.get(id);
  }

  function publishRecords(): void {
    store.setState({ records: [...liveRecordsById.values()] });
  }

  async function commitEntries(entries: readonly StoredEntry[]): Promise<void> {
    if (entries.length === 0) return;
    try {
      for (const [path, changedEntries] of groupByKey(entries, getEntryPath)) {
        const fileEntries = [...indexById([...(entriesByPath.get(path) ?? []), ...changedEntries]).values()];
        await jsonStorage.writeFile(path, fileEntries);
        cacheFile(path, fileEntries, changedEntries);
      }
    } finally {
      publishRecords();
    }
  }

  function stampRecord(id: string, content: Content): SyncedRecord {
    const previous = entriesById.get(id);
    const syncFields = previous
      ? advanceSyncFields(previous, getEditContext())
      : createSyncFields(id, getEditContext());
    return schema.parse({ ...content, ...syncFields });
  }

  /** Creates or replaces the records that `getChanges` derives from the last committed records. */
  function saveRecords(
    getChanges: (records: readonly SyncedRecord[]) => (Content & { id: string })[],
  ): Promise<void> {
    return writeQueue.enqueue(async () => {
      const changes = getChanges(store.getState().records);
      await commitEntries(changes.map((change) => stampRecord(change.id, change)));
    });
  }

  return {
    ...store,
    getRecord,
    getEntries,
    saveRecords,

    async loadRecords(): Promise<void> {
      const paths =
        "filePath" in location ? [location.filePath] : await jsonStorage.listFiles(location.dailyDirectory);
      const parseEntries = (data: unknown) =>
        parseStoredArray<SyncFields>(data, { id: "string", updatedAt: "string" }) as StoredEntry[];
      for (const path of paths) cacheFile(path, (await jsonStorage.readFile(path, parseEntries)) ?? []);
      publishRecords();
    },

    addRecord(content: Content, id = services.cryptoProvider.createUuid()): Promise<SyncedRecord> {
      return writeQueue.enqueue(async () => {
        const record = stampRecord(id, content);
        await commitEntries([record]);
        return record;
      });
    },

    updateRecord(id: string, changes: Partial<Content>): Promise<void> {
      return saveRecords(() => {
        const record = getRecord(id);
        if (!record) throw new Error(`No record has id ${id}`);
        return [{ ...record, ...changes }];
      });
    },

    deleteRecord(id: string, tombstoneFields: Pick<Tombstone, "role" | "localOnly">): Promise<void> {
      return writeQueue.enqueue(async () => {
        const record = getRecord(id);
        if (!record) return;
        await commitEntries([
          { ...advanceSyncFields(record, getEditContext()), deleted: true, ...tombstoneFields },
        ]);
      });
    },

    /**
     * Stores the validated entries that `selectEntries` returns, with their sync fields unchanged.
     * An entry's `createdAt` must equal that of the stored entry with its id, because it selects the file.
     */
    putEntries(
      selectEntries: (storedEntries: ReadonlyMap<string, StoredEntry>) => StoredEntry[],
    ): Promise<void> {
      return writeQueue.enqueue(async () => commitEntries(selectEntries(entriesById)));
    },
  };
}
