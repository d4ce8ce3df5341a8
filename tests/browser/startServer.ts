import { serveWebBuild } from "../../dev/automation/webBuild";

/** Exports and serves the web build, unless APP_URL names a running dev server. */
export default async function startServer() {
  if (process.env.APP_URL) return;
  const { url, server } = await serveWebBuild();
  server.unref();
  process.env.APP_URL = url;
}
