import { spawn } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import firebaseConfig from "../../firebase.json";
import { LOOPBACK, PORT_OFFSET, ports } from "../emulatorSettings";
import "../pointAtEmulators";
import { CommandError, interrupt, interrupted } from "./command";
import { followOutput } from "./emulatorOutput";
import { spawnFirebaseCli } from "./firebaseCli";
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

// For the CLI's own services. Left to choose, two checkouts that start together choose the same ports.
const FIRST_INTERNAL_PORT = 4410 + PORT_OFFSET;

/** The Firebase CLI takes hosts and ports only from a config file, which must lie in the project's root. */
function writeLocalConfig({ lan, projectDirectory = "." }: EmulatorOptions): string {
  const host = lan ? "0.0.0.0" : LOOPBACK;
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: FIRST_INTERNAL_PORT + 4 },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK, port: FIRST_INTERNAL_PORT },
    logging: { host: LOOPBACK, port: FIRST_INTERNAL_PORT + 1 },
    eventarc: { host: LOOPBACK, port: FIRST_INTERNAL_PORT + 2 },
    tasks: { host: LOOPBACK, port: FIRST_INTERNAL_PORT + 3 },
  };
  const config = { ...firebaseConfig, emulators };
  const configPath = path.join(projectDirectory, "firebase.local.json");
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

function startEmulators(options: EmulatorOptions) {
  const { dataDir } = options;
  const args = ["emulators:start", "--only", Object.keys(ports).join(), "--config", writeLocalConfig(options)];
  if (dataDir) args.push("--import", dataDir, "--export-on-exit");

  const child = spawnFirebaseCli(args);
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
    console.log("Stopping the emulators…");
    await Promise.all([rebuilder.stop(), emulators.stop()]);
  }
}
