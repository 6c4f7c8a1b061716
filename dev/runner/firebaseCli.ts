import { spawn } from "node:child_process";
import { mkdirSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { ports, PROJECT_ID } from "../emulatorSettings";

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

/** Detached, so that it gets no signal from the terminal: at a second one it quits without saving and leaves Java running. */
export function spawnFirebaseCli(args: string[]) {
  mkdirSync(cliEnv.TMPDIR, { recursive: true });
  return spawn("firebase", [...args, "--project", PROJECT_ID], { detached: true, env: { ...process.env, ...cliEnv } });
}
