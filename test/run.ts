import { runCommand } from "../dev/runner/command";
import { runScript } from "../dev/runner/processes";
import { withEmulators } from "../dev/runner/withEmulators";

// Stops at the first suite that fails, so that its failures are the end of the output.
runCommand(async () => {
  await runScript("test:unit");
  // Each gets new emulators, which slow down with the documents and listeners that a suite leaves behind.
  for (const suite of ["test:server", "test:phone", "test:browser"]) await withEmulators({}, () => runScript(suite));
  await runScript("test:build");
  console.log("Every suite passed.");
});
