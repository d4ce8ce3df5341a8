import path from "node:path";

import sharp from "sharp";

import { buildDocument, VIEW_BOX } from "./drawing/svg";
import type { IllustrationView, SpeciesIllustration } from "./types";

const SPECIES_ASSET_DIRECTORY = path.join(__dirname, "../../assets/species");
const THUMBNAIL_SIZE = 288;
const THUMBNAIL_MARGIN = 14;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
const WEBP_OPTIONS = { quality: 84, alphaQuality: 90, smartSubsample: true };

export function getImagePaths(speciesId: string) {
  const basePath = path.join(SPECIES_ASSET_DIRECTORY, speciesId);
  return {
    mainView: `${basePath}.webp`,
    secondView: `${basePath}-2.webp`,
    thumbnail: `${basePath}-thumbnail.webp`,
  };
}

function rasterizeView(view: IllustrationView): Promise<Buffer> {
  return sharp(Buffer.from(buildDocument(view.draw())), { unlimited: true })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

async function cropThumbnail(png: Buffer, crop: SpeciesIllustration["thumbnailCrop"]) {
  if (!crop) {
    const innerSize = THUMBNAIL_SIZE - 2 * THUMBNAIL_MARGIN;
    const margin = {
      top: THUMBNAIL_MARGIN,
      right: THUMBNAIL_MARGIN,
      bottom: THUMBNAIL_MARGIN,
      left: THUMBNAIL_MARGIN,
    };
    return sharp(png)
      .trim()
      .resize(innerSize, innerSize, { fit: "contain", background: TRANSPARENT })
      .extend({ ...margin, background: TRANSPARENT });
  }
  // Padding lets a crop reach beyond the view box.
  const padding = VIEW_BOX.height / 2;
  const paddedPng = await sharp(png)
    .extend({ top: padding, right: padding, bottom: padding, left: padding, background: TRANSPARENT })
    .toBuffer();
  return sharp(paddedPng)
    .extract({ left: crop.left + padding, top: crop.top + padding, width: crop.size, height: crop.size })
    .resize(THUMBNAIL_SIZE);
}

/** Writes the WebP files of one species to assets/species. */
export async function renderIllustration(illustration: SpeciesIllustration): Promise<void> {
  const paths = getImagePaths(illustration.speciesId);
  const mainPng = await rasterizeView(illustration.mainView);
  await sharp(mainPng).webp(WEBP_OPTIONS).toFile(paths.mainView);
  const thumbnail = await cropThumbnail(mainPng, illustration.thumbnailCrop);
  await thumbnail.webp(WEBP_OPTIONS).toFile(paths.thumbnail);
  if (illustration.secondView) {
    await sharp(await rasterizeView(illustration.secondView))
      .webp(WEBP_OPTIONS)
      .toFile(paths.secondView);
  }
}
