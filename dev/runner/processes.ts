import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { CommandError, interrupted } from "./command";

interface Service {
  /** Settles when the process has ended, with its exit code unless a signal ended it. */
  ended: Promise<number | null>;
  stop: () => Promise<unknown>;
}

export function asService(child: ChildProcess, askToStop: () => void = () => child.kill("SIGINT")): Service {
  const ended = once(child, "exit").then(() => child.exitCode);
  function stop() {
    if (child.exitCode === null && child.signalCode === null) askToStop();
    return ended;
  }
  return { ended, stop };
}

/** Rejects with the reason for the interruption, which unwinds the command through its clean-up. */
export async function untilInterrupted(): Promise<never> {
  if (!interrupted.aborted) await once(interrupted, "abort");
  throw interrupted.reason;
}

export function unlessInterrupted<T>(work: Promise<T>): Promise<T> {
  return Promise.race([work, untilInterrupted()]);
}

/** Runs a program to its end and says whether it succeeded. */
export async function succeeds(program: string, args: string[]): Promise<boolean> {
  // npm passes a signal to its shell alone, so the program gets a process group that can be stopped whole.
  const child = spawn(program, args, { detached: true, stdio: ["ignore", "inherit", "inherit"] });
  const { ended, stop } = asService(child, () => child.pid && process.kill(-child.pid, "SIGINT"));
  return (await unlessInterrupted(ended).finally(stop)) === 0;
}

export async function runScript(name: string): Promise<void> {
  if (!(await succeeds("npm", ["run", "--silent", name]))) throw new CommandError(`npm run ${name} failed.`);
}
