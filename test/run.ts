import { CommandError, runCommand } from "../dev/runner/command";
import { succeeds } from "../dev/runner/processes";
import { withEmulators } from "../dev/runner/withEmulators";

const failed: string[] = [];

async function runSuites(...scripts: string[]) {
  for (const script of scripts) {
    if (!(await succeeds("npm", ["run", script]))) failed.push(script);
  }
}

runCommand(async () => {
  await runSuites("test:unit");
  await withEmulators({}, () => runSuites("test:server", "test:phone"));
  // Restarted, because the Firestore emulator keeps running the listeners of clients that have disconnected.
  await withEmulators({}, () => runSuites("test:browser"));
  await runSuites("test:build");

  if (failed.length > 0) throw new CommandError(`Failed: ${failed.join(", ")}.`);
  console.log("Every suite passed.");
});
