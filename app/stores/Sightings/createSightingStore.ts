import { removePhotos } from "../../services/Photos/photoFiles";
import { getVoyagePath } from "../../services/Storage/storagePaths";
import type { RecordContent, Role } from "../../types/record";
import { sightingSchema, type Sighting } from "../../types/sighting";
import { createRecordStore } from "../createRecordStore";
import type { StoreContext } from "../storeContext";

export function getSightingsDirectory(voyageId: string): string {
  return getVoyagePath(voyageId, "sightings");
}

/** The sightings of one voyage. A photo file is removed only after the record that drops it is written. */
export function createSightingStore(context: StoreContext, voyageId: string) {
  const { fileStorage } = context.services;
  const store = createRecordStore(context, sightingSchema, {
    dailyDirectory: getSightingsDirectory(voyageId),
  });

  return {
    ...store,

    /** Creates or replaces the sighting with `id`. */
    async saveSighting(id: string, content: RecordContent<Sighting>): Promise<void> {
      const previousPhotos = store.getRecord(id)?.photos ?? [];
      await store.saveRecords(() => [{ ...content, id }]);
      const droppedPhotos = previousPhotos.filter((photoName) => !content.photos.includes(photoName));
      await removePhotos(fileStorage, voyageId, droppedPhotos);
    },

    /** A traveller's deletion of an imported sighting applies to this device only. */
    async deleteSighting(id: string, actingRole: Role): Promise<void> {
      const sighting = store.getRecord(id);
      if (!sighting) return;
      const isLocalOnly = sighting.origin === "imported" && actingRole === "traveller";
      await store.deleteRecord(id, { role: sighting.loggedBy, ...(isLocalOnly && { localOnly: true }) });
      await removePhotos(fileStorage, voyageId, sighting.photos);
    },
  };
}
