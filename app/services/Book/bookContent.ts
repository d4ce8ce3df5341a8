import type { BookPhoto } from "../../domain/Book/selectBookPhotos";
import type { Journey } from "../../domain/Journey/buildJourney";
import type { LandingSite } from "../../types/landingSite";
import type { Units } from "../../types/settings";
import type { SpeciesImages } from "../../types/speciesImages";
import type { Voyage } from "../../types/voyage";

export interface BookSource {
  voyage: Voyage;
  journey: Journey;
  sites: readonly LandingSite[];
  units: Units;
  /** Image imports need the bundler, so the caller supplies them. */
  coverAsset: number;
  speciesImages: ReadonlyMap<string, SpeciesImages>;
}

/** Every image is a data URI, because iOS prints no local file. */
export interface BookImages {
  coverUri: string;
  speciesUris: ReadonlyMap<string, string>;
  photos: readonly (BookPhoto & { uri: string })[];
}

export type BookContent = BookSource & BookImages;
