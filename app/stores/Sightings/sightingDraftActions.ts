import { toSightingFields } from "../../domain/Sightings/sightingForm";
import { removePhotos } from "../../services/Photos/photoFiles";
import type { FileStorage } from "../../types/deviceServices";
import type { SightingDraft } from "../../types/sighting";
import { ignoreError } from "../../utils/ignoreError";
import type { Stores } from "../createStores";
import { getActiveRecords, getSightingAuthor } from "../selectors";
import type { VoyageRecords } from "../Voyage/createVoyageRecords";

/** Stores `draft` as a sighting, then clears the draft. An edit keeps the sighting's author. */
export async function commitSightingDraft(stores: Stores, draft: SightingDraft): Promise<void> {
  const { voyageId, sightings, sightingDraft } = getActiveRecords(stores);
  const baseFields = sightings.getRecord(draft.sightingId) ?? { voyageId, ...getSightingAuthor(stores) };
  await sightings.saveSighting(draft.sightingId, { ...baseFields, ...toSightingFields(draft) });
  // A draft that remains reopens as an edit of the saved sighting.
  await sightingDraft.clearValue().catch(ignoreError);
}

/** Removes those of `photos` that the stored sighting does not use, so that cancelling an edit loses nothing. */
function removeUnsavedPhotos(
  fileStorage: FileStorage,
  records: VoyageRecords,
  { sightingId, photos }: Pick<SightingDraft, "sightingId" | "photos">,
): Promise<void> {
  const savedPhotos = records.sightings.getRecord(sightingId)?.photos ?? [];
  const unsavedPhotos = photos.filter((photoName) => !savedPhotos.includes(photoName));
  return removePhotos(fileStorage, records.voyageId, unsavedPhotos);
}

/** Stores `draft` without `photoName` before it removes the file, so that a restored draft lacks no photo. */
export async function removeDraftPhoto(
  fileStorage: FileStorage,
  records: VoyageRecords,
  draft: SightingDraft,
  photoName: string,
): Promise<void> {
  await records.sightingDraft.saveValue({
    ...draft,
    photos: draft.photos.filter((name) => name !== photoName),
  });
  await removeUnsavedPhotos(fileStorage, records, { sightingId: draft.sightingId, photos: [photoName] });
}

export async function discardSightingDraft(
  fileStorage: FileStorage,
  records: VoyageRecords,
  draft: SightingDraft,
): Promise<void> {
  await records.sightingDraft.clearValue();
  await removeUnsavedPhotos(fileStorage, records, draft);
}
