import { once } from "node:events";
import { createServer } from "node:http";

import { createAphiaNameChecker } from "./aphiaNameChecker";

const ORCA_RECORD = {
  AphiaID: 1,
  scientificname: "Orca gladiator",
  status: "unaccepted",
  valid_AphiaID: 137102,
  valid_name: "Orcinus orca",
};
const ORCA_MATCH = { aphiaId: 137102, scientificName: "Orcinus orca" };
const NO_CONTENT = { status: 204 };

let server;

/** Answers requests with `responses` in order, and leaves further requests unanswered. */
async function startServer(responses) {
  const requestUrls = [];
  server = createServer((request, response) => {
    const nextResponse = responses[requestUrls.push(request.url) - 1];
    if (nextResponse) response.writeHead(nextResponse.status).end(nextResponse.body);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { checker: createAphiaNameChecker(`http://127.0.0.1:${server.address().port}/rest/`), requestUrls };
}

const buildJsonResponse = (records) => ({ status: 200, body: JSON.stringify(records) });

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

it("returns the valid name of a scientific match", async () => {
  const { checker } = await startServer([buildJsonResponse([ORCA_RECORD])]);

  expect(await checker.checkName("Orca gladiator")).toEqual(ORCA_MATCH);
});

it("tries the vernacular name after a 204", async () => {
  const { checker } = await startServer([NO_CONTENT, buildJsonResponse([ORCA_RECORD])]);

  expect(await checker.checkName("orca")).toEqual(ORCA_MATCH);
});

it("encodes the name as one path segment", async () => {
  const { checker, requestUrls } = await startServer([NO_CONTENT, NO_CONTENT]);

  await checker.checkName(" a/b?c d ");

  expect(requestUrls).toEqual([
    "/rest/AphiaRecordsByName/a%2Fb%3Fc%20d?like=false&marine_only=false",
    "/rest/AphiaRecordsByVernacular/a%2Fb%3Fc%20d?like=false",
  ]);
});

it("skips a record whose valid name is null", async () => {
  const { checker } = await startServer([
    buildJsonResponse([{ ...ORCA_RECORD, valid_name: null }, ORCA_RECORD]),
  ]);

  expect(await checker.checkName("orca")).toEqual(ORCA_MATCH);
});

it.each([
  ["status 204", [NO_CONTENT, NO_CONTENT]],
  ["status 500", [{ status: 500 }]],
  ["a captive portal's page", [{ status: 200, body: "<html>Sign in</html>" }]],
])("returns null for %s", async (_description, responses) => {
  const { checker } = await startServer(responses);

  expect(await checker.checkName("orca")).toBeNull();
});

it("returns null after the 8 s timeout", async () => {
  const { checker } = await startServer([]);
  jest.useFakeTimers();
  const result = checker.checkName("orca");
  await once(server, "request");

  jest.advanceTimersByTime(8000);

  expect(await result).toBeNull();
});
