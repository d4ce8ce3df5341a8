import { randomUUID } from "node:crypto";
import { listPhotoNames, storePhoto } from "../../app/services/Photos/photoFiles";
import { buildSighting, buildSightingContent } from "./factories";

export function getSightings({ records }) {
  return records.sightings.getState().records;
}

export function logSighting({ records, voyage }, overrides = {}) {
  return records.sightings.addRecord(buildSightingContent({ voyageId: voyage.id, ...overrides }));
}

export function addPhoto({ services, voyage }) {
  return storePhoto(services, voyage.id, `picker://${randomUUID()}`);
}

export function listPhotos({ services, voyage }) {
  return listPhotoNames(services.disk, voyage.id);
}

export async function logSightingWithPhoto(device, overrides = {}) {
  return logSighting(device, { photos: [await addPhoto(device)], ...overrides });
}

/** Stores one sighting per element of `overrides`, with its sync fields unchanged, and returns the ids. */
export async function addSightings({ records }, ...overrides) {
  const sightings = overrides.map((fields) => buildSighting({ voyageId: records.voyageId, ...fields }));
  await records.sightings.putEntries(() => sightings);
  return sightings.map(({ id }) => id);
}

/** Stores one encounter with whales as logged on one phone per element of `counts`. */
export function addWhaleEncounter(device, counts) {
  const encounter = { speciesId: "humpback-whale", lat: -64.8, lon: -63, loggedBy: "guide" };
  return addSightings(
    device,
    ...counts.map((count) => ({ ...encounter, count, sourceDeviceId: randomUUID() })),
  );
}
