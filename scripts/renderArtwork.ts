// Rasterises assets/artwork into the hero image, the app icons and the splash image.
import path from "node:path";

import sharp from "sharp";

const ASSETS_DIRECTORY = path.join(__dirname, "../assets");
const HERO_WIDTH = 1290;
const ICON_SIZE = 1024;
/** An adaptive icon's canvas is 108 units wide, of which launchers show the central 72. */
const ADAPTIVE_ICON_SIZE = (ICON_SIZE * 108) / 72;
const ICON_MARGIN = (ADAPTIVE_ICON_SIZE - ICON_SIZE) / 2;

function rasterizeArtwork(name: string, width: number) {
  return sharp(path.join(ASSETS_DIRECTORY, "artwork", `${name}.svg`)).resize(width);
}

function getImagePath(fileName: string): string {
  return path.join(ASSETS_DIRECTORY, "images", fileName);
}

async function main(): Promise<void> {
  const foregroundPath = getImagePath("adaptive-icon-foreground.png");
  const backgroundPath = getImagePath("adaptive-icon-background.png");
  await rasterizeArtwork("hero", HERO_WIDTH).webp({ lossless: true }).toFile(getImagePath("hero.webp"));
  await rasterizeArtwork("icon-foreground", ICON_SIZE).toFile(getImagePath("splash.png"));
  await rasterizeArtwork("icon-foreground", ADAPTIVE_ICON_SIZE).toFile(foregroundPath);
  await rasterizeArtwork("icon-background", ADAPTIVE_ICON_SIZE).toFile(backgroundPath);
  const adaptiveIcon = await sharp(backgroundPath)
    .composite([{ input: foregroundPath }])
    .toBuffer();
  await sharp(adaptiveIcon)
    .extract({ left: ICON_MARGIN, top: ICON_MARGIN, width: ICON_SIZE, height: ICON_SIZE })
    .removeAlpha()
    .toFile(getImagePath("icon.png"));
}

void main();
