import { once } from "node:events";
import { text } from "node:stream/consumers";
import { spawnFirebaseCli } from "./firebaseCli";

const EXPORT_INTERVAL_MS = 60_000;

async function exportData(dataDir: string): Promise<void> {
  const child = spawnFirebaseCli(["emulators:export", dataDir, "--force"]);
  const [output, errorOutput] = await Promise.all([text(child.stdout), text(child.stderr), once(child, "exit")]);
  if (child.exitCode !== 0) console.error(`${output}${errorOutput}Could not save the data to ${dataDir}.`);
}

/** Saves the emulators' data to `dataDir` at once and then every minute while `job` runs, so that a crash loses little. */
export async function withPeriodicExport(dataDir: string, job: () => Promise<void>): Promise<void> {
  let latestExport = exportData(dataDir);
  const timer = setInterval(() => {
    latestExport = latestExport.then(() => exportData(dataDir));
  }, EXPORT_INTERVAL_MS);

  try {
    await job();
  } finally {
    clearInterval(timer);
    // The export on exit replaces the same directory.
    await latestExport;
  }
}
