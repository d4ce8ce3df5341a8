import { parseReplayOptions } from "./parseReplayOptions";
import { replayVoyage } from "./replayVoyage";

async function runReplay(): Promise<void> {
  const figures = await replayVoyage(parseReplayOptions(process.argv.slice(2)), console.error);
  console.log(JSON.stringify(figures, null, 2));
}

runReplay().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
