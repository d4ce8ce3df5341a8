import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");

/** Exports the dev entry for the browser and serves it on a free loopback port. */
export async function serveWebBuild() {
  const exportArguments = ["export", "--platform", "web", "--output-dir", "dist", "dev"];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const server = createServer(sirv(path.join(PROJECT_DIRECTORY, "dev/dist"))).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
