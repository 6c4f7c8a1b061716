import { LOOPBACK, ports, PROJECT_ID } from "./emulatorSettings";
import { CommandError, runCommand } from "./runner/command";
import { runScript, succeeds } from "./runner/processes";

// The Firestore emulator has no indexes, so each test is slowed by the documents of all the earlier ones.
const SHARD_COUNT = 5;

const args = process.argv.slice(2);

/** The arguments of each Playwright run. The `empty` tests wipe the back end, so the two projects never share one. */
function getPlaywrightRuns(): string[][] {
  if (args.some((arg) => arg.startsWith("--project"))) return [args];
  // A filter may match tests in only one of them.
  if (args.length > 0)
    return ["empty", "company"].map((name) => [`--project=${name}`, ...args, "--pass-with-no-tests"]);

  const shards = Array.from({ length: SHARD_COUNT }, (_, index) => `--shard=${index + 1}/${SHARD_COUNT}`);
  return [["--project=empty"], ...shards.map((shard) => ["--project=company", shard])];
}

async function deleteAllDocuments() {
  const url = `http://${LOOPBACK}:${ports.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  await fetch(url, { method: "DELETE", headers: { Connection: "close" } });
}

// Stops at the first run that fails, so that its failures are the end of the output.
runCommand(async () => {
  await runScript("build:dev");
  for (const [index, runArgs] of getPlaywrightRuns().entries()) {
    if (index > 0) await deleteAllDocuments();
    if (!(await succeeds("playwright", ["test", ...runArgs]))) throw new CommandError("Browser tests failed.");
  }
});
