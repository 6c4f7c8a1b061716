import { existsSync, rmSync } from "node:fs";
import { APP_PORT, serveApp } from "./runner/appServer";
import { CommandError, runCommand } from "./runner/command";
import { withPeriodicExport } from "./runner/periodicExport";
import { requireFreePorts } from "./runner/prerequisites";
import { runScript, unlessInterrupted } from "./runner/processes";
import { withEmulators } from "./runner/withEmulators";
import { addFirstAdmin, fillSampleCompany } from "./sample";
import { firstAdmin, SAMPLE_PASSWORD, sampleLogins } from "./sample/logins";

const DATA_DIR = "dev/.data";
const FLAGS = ["--empty", "--lan"];

interface Login {
  email: string;
  displayName: string;
  roles: readonly string[];
}

function serveTo(logins: readonly Login[], lan: boolean) {
  return serveApp(lan, (address) => {
    console.log(`\nMohar is at ${address}. Ctrl-C stops it. Sign in with the password ${SAMPLE_PASSWORD} as:\n`);
    for (const { email, displayName, roles } of logins) {
      console.log(`  ${email.padEnd(32)} ${displayName.padEnd(22)} ${roles.join(", ")}`);
    }
    console.log();
  });
}

function runEmpty(lan: boolean) {
  return withEmulators({ lan }, async () => {
    await unlessInterrupted(addFirstAdmin());
    await serveTo([firstAdmin], lan);
  });
}

async function runWithKeptData(lan: boolean) {
  let filled = existsSync(`${DATA_DIR}/firebase-export-metadata.json`);
  try {
    await withEmulators({ lan, dataDir: DATA_DIR }, async () => {
      if (filled) {
        await runScript("migrate");
      } else {
        console.log("Filling the sample company…");
        await unlessInterrupted(fillSampleCompany());
        filled = true;
      }
      await withPeriodicExport(DATA_DIR, () => serveTo(sampleLogins, lan));
    });
  } finally {
    // Half a company would pass for a whole one at the next start.
    if (!filled) rmSync(DATA_DIR, { recursive: true, force: true });
  }
}

runCommand(async () => {
  const flags = process.argv.slice(2);
  const unknown = flags.find((flag) => !FLAGS.includes(flag));
  if (unknown) throw new CommandError(`Unknown option ${unknown}. The options are ${FLAGS.join(" and ")}.`);

  await requireFreePorts({ Expo: APP_PORT });
  const run = flags.includes("--empty") ? runEmpty : runWithKeptData;
  await run(flags.includes("--lan"));
});
