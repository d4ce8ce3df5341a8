/** The bundled illustrations of one species. Each number is the value of an image import. */
export interface SpeciesImages {
  thumbnail: number;
  views: { asset: number; caption: string }[];
}

export interface LicensedPhoto {
  asset: number;
  author: string;
  licence: string;
}

export interface GalleryImage {
  source: number | { uri: string };
  caption: string;
  isIllustration: boolean;
}
