import { spawn } from "node:child_process";
import pRetry from "p-retry";
import { LOOPBACK, PORT_OFFSET } from "../emulatorSettings";
import { CommandError } from "./command";
import { asService, unlessInterrupted } from "./processes";

export const APP_PORT = 8081 + PORT_OFFSET;

const APP_ADDRESS = `http://${LOOPBACK}:${APP_PORT}`;

function untilListening() {
  return pRetry(() => fetch(`${APP_ADDRESS}/status`), { forever: true, factor: 1, minTimeout: 500 });
}

/** Serves the dev entry until Expo ends. Where Expo reads the keys, that is how Ctrl-C arrives. */
export async function serveApp(lan: boolean, onReady: (address: string) => void): Promise<void> {
  const args = ["start", "dev", "--port", String(APP_PORT), lan ? "--lan" : "--localhost"];
  // Only a phone needs the QR code, the announcement on the network and the debugger that Expo downloads.
  const env = { EXPO_UNSTABLE_HEADLESS: String(!lan), ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const expo = asService(spawn("expo", args, { env, stdio: "inherit" }));
  void untilListening().then(() => onReady(APP_ADDRESS));

  const exitCode = await unlessInterrupted(expo.ended).finally(expo.stop);
  if (exitCode) throw new CommandError("Expo stopped with an error.");
}
