import { runCommand } from "../dev/runner/command";
import { runScript } from "../dev/runner/processes";
import { withEmulators } from "../dev/runner/withEmulators";

// Stops at the first suite that fails, so that its failures are the end of the output.
runCommand(async () => {
  await runScript("test:unit");
  await withEmulators({}, async () => {
    await runScript("test:server");
    await runScript("test:phone");
  });
  // Restarted, because the Firestore emulator keeps running the listeners of clients that have disconnected.
  await withEmulators({}, () => runScript("test:browser"));
  await runScript("test:build");
  console.log("Every suite passed.");
});
