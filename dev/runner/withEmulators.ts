import { spawn } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import firebaseConfig from "../../firebase.json";
import { LOOPBACK, ports, PROJECT_ID } from "../emulatorSettings";
import "../pointAtEmulators";
import { CommandError, interrupt, interrupted } from "./command";
import { followOutput } from "./emulatorOutput";
import { requireFreePorts, requireTools } from "./prerequisites";
import { asService, runScript } from "./processes";

interface EmulatorOptions {
  /** Listen on every network interface, so that a phone can connect. */
  lan?: boolean;
  /** The folder that data is loaded from and saved to. Without one, the emulators start empty and keep nothing. */
  dataDir?: string;
  /** The root of the Firebase project to run; by default the repository. */
  projectDirectory?: string;
}

const cliEnv = {
  // A burst of calls would otherwise start a 150 MB worker for each.
  FUNCTIONS_EMULATOR_PARALLEL: "4",
  // Lists the functions through a file instead of a random port.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
  // In seconds. The default of 10 is too few on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: "60",
  NO_UPDATE_NOTIFIER: "1",
  // The CLI finds its emulators through a file here that is named by project ID, which all checkouts share.
  TMPDIR: path.join(tmpdir(), `mohar-emulators-${ports.firestore}`),
};

/** The Firebase CLI takes hosts and ports only from a config file, which must lie in the project's root. */
function writeLocalConfig({ lan, projectDirectory = "." }: EmulatorOptions): string {
  const host = lan ? "0.0.0.0" : LOOPBACK;
  const addresses = Object.fromEntries(Object.entries(ports).map(([name, port]) => [name, { host, port }]));
  const config = { ...firebaseConfig, emulators: { ...firebaseConfig.emulators, ...addresses } };
  const configPath = path.join(projectDirectory, "firebase.local.json");
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

function startEmulators(options: EmulatorOptions) {
  const { dataDir } = options;
  const args = ["emulators:start", "--only", Object.keys(ports).join(), "--project", PROJECT_ID];
  args.push("--config", writeLocalConfig(options));
  mkdirSync(cliEnv.TMPDIR, { recursive: true });
  if (dataDir) args.push("--import", dataDir, "--export-on-exit");

  // Detached, so that ours is the only signal it gets: at a second one it quits without saving and leaves Java running.
  const child = spawn("firebase", args, { detached: true, env: { ...process.env, ...cliEnv } });
  const onCrash = () => interrupt(new CommandError("The emulators stopped unexpectedly: see firebase-debug.log."));
  child.once("exit", onCrash);
  const service = asService(child, () => child.off("exit", onCrash).kill("SIGINT"));
  return { ...service, ready: followOutput([child.stdout, child.stderr]) };
}

function rebuildFunctionsOnChange() {
  const args = ["--import", "tsx", "scripts/buildFunctions.ts", "--watch"];
  return asService(spawn(process.execPath, args, { detached: true, stdio: ["ignore", "inherit", "inherit"] }));
}

/** Runs `job` with the emulators up and this process pointed at them. */
export async function withEmulators(options: EmulatorOptions, job: () => Promise<void>) {
  requireTools();
  await requireFreePorts(ports);

  console.log("Starting the emulators…");
  await runScript("build:functions");
  const rebuilder = rebuildFunctionsOnChange();
  const emulators = startEmulators(options);

  try {
    // Not interruptible: stopped halfway through its start, the Firebase CLI can leave Java running.
    await emulators.ready;
    interrupted.throwIfAborted();
    await job();
  } finally {
    console.log(options.dataDir ? "Saving the data and stopping the emulators…" : "Stopping the emulators…");
    await Promise.all([rebuilder.stop(), emulators.stop()]);
  }
}
