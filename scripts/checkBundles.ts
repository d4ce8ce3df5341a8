// Usage: tsx scripts/checkBundles.ts EXPORT_DIRECTORY
// Fails if the source map of a production bundle lists a module from dev/ or tests/.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
const ROOT_MODULE = "/app/createApp.tsx";
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|tests)\//;

function readModulePaths(exportDirectory: string, platform: string): string[] {
  const directory = path.join(exportDirectory, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources);
}

for (const platform of PLATFORMS) {
  const modulePaths = readModulePaths(process.argv[2] ?? "dist", platform);
  // Proves that the paths have the form that DEVELOPMENT_MODULE_PATTERN expects.
  if (!modulePaths.includes(ROOT_MODULE))
    throw new Error(`The ${platform} source map does not list ${ROOT_MODULE}`);
  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  if (developmentPaths.length > 0)
    throw new Error(`The ${platform} bundle holds ${developmentPaths.join(", ")}`);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or tests/`);
}
