import { constants } from "node:os";

/** A failure that its message explains in full, so it is shown without a stack trace. */
export class CommandError extends Error {
  constructor(
    message: string,
    readonly exitCode = 1,
  ) {
    super(message);
  }
}

const interruption = new AbortController();

/** Aborts at Ctrl-C, a kill, a closed terminal or a call to `interrupt`. */
export const interrupted = interruption.signal;

export function interrupt(reason: CommandError): void {
  interruption.abort(reason);
}

function interruptOnSignals() {
  const stop = (signal: NodeJS.Signals) => interrupt(new CommandError("Stopped.", 128 + constants.signals[signal]));
  process.on("SIGINT", stop).on("SIGTERM", stop).on("SIGHUP", stop);

  // npm passes on only the first two. At any other signal it just ends.
  const parent = process.ppid;
  setInterval(() => process.ppid === parent || stop("SIGHUP"), 500);
}

/** Runs a command's body and exits. A signal doesn't end the process, so the body can stop what it started. */
export function runCommand(body: () => Promise<void>): void {
  interruptOnSignals();
  body().then(
    () => process.exit(0),
    (error: unknown) => {
      const explained = error instanceof CommandError;
      console.error(explained ? error.message : error);
      process.exit(explained ? error.exitCode : 1);
    },
  );
}
