import { CommandError, runCommand } from "./runner/command";
import { runScript, succeeds } from "./runner/processes";

const args = process.argv.slice(2);

/** The `empty` tests wipe the back end, so the two projects never share a run. */
function playwrightRuns(): string[][] {
  if (args.some((arg) => arg.startsWith("--project"))) return [args];
  // A filter may match tests in only one of them.
  const filter = args.length > 0 ? [...args, "--pass-with-no-tests"] : [];
  return ["empty", "company"].map((project) => [`--project=${project}`, ...filter]);
}

runCommand(async () => {
  await runScript("build:dev");
  const passed = [];
  for (const run of playwrightRuns()) passed.push(await succeeds("playwright", ["test", ...run]));
  if (passed.includes(false)) throw new CommandError("Browser tests failed.");
});
