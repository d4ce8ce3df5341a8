import path from "node:path";

import { formatCount } from "../../app/utils/formatText";
import { bundlePhotos } from "./bundlePhotos";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");

async function main(): Promise<void> {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || extraArguments.length > 0) throw new Error("Usage: npm run content:photos -- DIRECTORY");
  // npm runs scripts in the project root and passes the caller's working directory as INIT_CWD.
  const sourceDirectory = path.resolve(process.env.INIT_CWD ?? "", directory);
  console.log(`Bundled ${formatCount(await bundlePhotos(sourceDirectory, PROJECT_DIRECTORY), "photo")}.`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
