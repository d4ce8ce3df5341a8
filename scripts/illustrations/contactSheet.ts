import sharp, { type OverlayOptions } from "sharp";

import { getImagePaths } from "./renderIllustration";
import type { SpeciesIllustration } from "./types";

interface Cell {
  label: string;
  imagePath: string;
  thumbnailPath?: string;
}

const SHEET_WIDTH = 1800;
const LABEL_HEIGHT = 84;
const THUMBNAIL_SIZE = 56;
const BACKGROUND_COLOR = "#deedf7";

function listCells({ speciesId, secondView }: SpeciesIllustration): Cell[] {
  const paths = getImagePaths(speciesId);
  const mainCell = { label: speciesId, imagePath: paths.mainView, thumbnailPath: paths.thumbnail };
  return secondView ? [mainCell, { label: `${speciesId}-2`, imagePath: paths.secondView }] : [mainCell];
}

function drawLabel(label: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">` +
      `<text x="50%" y="18" text-anchor="middle" font-family="sans-serif" font-size="14">${label}</text></svg>`,
  );
}

/** Writes a grid of the rendered files of `illustrations` to `outputPath`. */
export async function writeContactSheet(
  illustrations: SpeciesIllustration[],
  outputPath: string,
): Promise<void> {
  const cells = illustrations.flatMap(listCells);
  const columnCount = Math.min(6, Math.ceil(Math.sqrt(cells.length)));
  const cellWidth = Math.floor(SHEET_WIDTH / columnCount);
  const imageHeight = Math.round(cellWidth * 0.75);
  const cellHeight = imageHeight + LABEL_HEIGHT;
  const overlays: OverlayOptions[] = [];
  for (const [index, cell] of cells.entries()) {
    const left = (index % columnCount) * cellWidth;
    const top = Math.floor(index / columnCount) * cellHeight;
    overlays.push({ input: await sharp(cell.imagePath).resize(cellWidth).png().toBuffer(), left, top });
    overlays.push({ input: drawLabel(cell.label, cellWidth), left, top: top + imageHeight });
    if (cell.thumbnailPath) {
      overlays.push({
        input: await sharp(cell.thumbnailPath).resize(THUMBNAIL_SIZE).png().toBuffer(),
        left: left + Math.round((cellWidth - THUMBNAIL_SIZE) / 2),
        top: top + cellHeight - THUMBNAIL_SIZE,
      });
    }
  }
  const height = Math.ceil(cells.length / columnCount) * cellHeight;
  await sharp({ create: { width: SHEET_WIDTH, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(overlays)
    .toFile(outputPath);
}
