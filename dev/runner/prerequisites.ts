import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { LOOPBACK } from "../emulatorSettings";
import { CommandError } from "./command";

const tools = {
  java: "The Firestore emulator needs Java: install version 17 or later and put it on PATH.",
  firebase: "The Firebase CLI is missing: install it with `npm install --global firebase-tools@14.27`.",
};

export function requireTools(): void {
  for (const [command, advice] of Object.entries(tools)) {
    if (spawnSync(command, ["--version"]).status !== 0) throw new CommandError(advice);
  }
}

export async function requireFreePorts(portsByUse: Record<string, number>): Promise<void> {
  for (const [use, port] of Object.entries(portsByUse)) {
    const server = createServer().listen(port, LOOPBACK);
    await once(server, "listening").catch(() => {
      throw new CommandError(`Port ${port} (${use}) is in use: stop the program that holds it, then try again.`);
    });
    await once(server.close(), "close");
  }
}
