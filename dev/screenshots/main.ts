// Usage: npm run screenshots -- [NAME_PREFIX...] [--url DEV_SERVER_URL] [--scale PIXEL_RATIO]
import { mkdir, readdir } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { parseArgs } from "node:util";

import type { Browser, Page } from "playwright-core";
import sharp, { type OverlayOptions } from "sharp";

import { openApp, PHONE_VIEWPORT } from "../automation/appDriver";
import { launchChromium } from "../automation/chromium";
import { serveWebBuild } from "../automation/webBuild";
import type { Scenario } from "./scenario";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../output/screenshots");
const SMALL_VIEWPORT = { width: 360, height: 640 };
const VARIANTS = [
  { viewport: PHONE_VIEWPORT, outdoorMode: false },
  { viewport: SMALL_VIEWPORT, outdoorMode: false },
  { viewport: SMALL_VIEWPORT, outdoorMode: true },
  { viewport: PHONE_VIEWPORT, outdoorMode: true },
];
const MAX_ERROR_LENGTH = 300;
const WORKER_COUNT = 3;
const GAP_PX = 12;
const LAYOUT_DELAY_MS = 450;

async function loadScenarios(namePrefixes: string[]): Promise<Scenario[]> {
  const directory = path.join(__dirname, "scenarios");
  const modules: { scenarios: Scenario[] }[] = await Promise.all(
    (await readdir(directory)).map((fileName) => import(pathToFileURL(path.join(directory, fileName)).href)),
  );
  return modules
    .flatMap(({ scenarios }) => scenarios)
    .filter(
      ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

/** Writes both themes at both sizes side by side. */
async function captureVariants(page: Page, scale: number, outputPath: string): Promise<void> {
  const overlays: OverlayOptions[] = [];
  let left = 0;
  await page.addStyleTag({ content: '[data-testid="dev-controls"] { display: none !important; }' });
  for (const { viewport, outdoorMode } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.evaluate((settings) => iceblink.stores.settings.setState(settings), { outdoorMode });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    overlays.push({ input: await page.screenshot(), left, top: 0 });
    left += viewport.width * scale + GAP_PX;
  }
  const size = { width: left - GAP_PX, height: PHONE_VIEWPORT.height * scale };
  await sharp({ create: { ...size, channels: 3, background: "#8892a0" } })
    .composite(overlays)
    .png({ compressionLevel: 3 })
    .toFile(outputPath);
}

/** A scenario whose steps fail is captured too, because the picture shows where it stopped. */
async function captureScenario(
  browser: Browser,
  url: string,
  scale: number,
  scenario: Scenario,
): Promise<void> {
  const app = await openApp(browser, url, scenario.initialData, scale);
  await scenario.runSteps?.(app).catch((error: unknown) => app.errors.push(String(error)));
  const outputPath = path.join(OUTPUT_DIRECTORY, `${scenario.name}.png`);
  await captureVariants(app.page, scale, outputPath);
  await app.page.close();
  console.log(outputPath);
  for (const error of app.errors) console.error(`${scenario.name}: ${error.slice(0, MAX_ERROR_LENGTH)}`);
  if (app.errors.length > 0) process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { url: { type: "string" }, scale: { type: "string", default: "1" } },
  });
  const scenarios = await loadScenarios(positionals);
  const { url, server } = values.url ? { url: values.url, server: null } : await serveWebBuild();
  const browser = await launchChromium();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  try {
    // The workers share one iterator, so each scenario is captured once.
    const pendingScenarios = scenarios.values();
    const runWorker = async () => {
      for (const scenario of pendingScenarios)
        await captureScenario(browser, url, Number(values.scale), scenario);
    };
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  } finally {
    await browser.close();
    server?.close();
  }
}

void main();
