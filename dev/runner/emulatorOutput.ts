import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { CommandError, interrupt } from "./command";

const READY = "All emulators ready";
const FUNCTIONS_LOADED = "Loaded functions definitions from source";
const EMULATOR_EXIT = /(\w+) Emulator has exited (.*)/;
const NOTABLE = /^>|functions(\[.*\])?:|firestore:|follow this link|error|fail/i;
const ROUTINE = /Beginning execution|Finished "|verification passed|initialized|Stopping|SIGINT|override|Using node@/;

function handleRuntimeLine(line: string) {
  const [, emulatorName, cause] = EMULATOR_EXIT.exec(line) ?? [];
  // The Firebase CLI keeps running when a signal kills one of its emulators.
  if (emulatorName) interrupt(new CommandError(`The ${emulatorName} emulator stopped ${cause}. Start again.`));
  else if (NOTABLE.test(line) && !ROUTINE.test(line)) console.log(line);
}

/**
 * Settles once the emulators are ready. Their start-up log is shown only if they fail; afterwards only
 * what a developer acts on is: function logs, errors and password reset links.
 */
export function followOutput(streams: Readable[]): Promise<void> {
  return new Promise((resolve, reject) => {
    let startLog = "";
    let ready = false;
    const fail = (summary: string) => reject(new CommandError(`${startLog}\n${summary} The log above says why.`));

    function onLine(line: string) {
      if (ready) {
        handleRuntimeLine(line);
      } else if (!line.includes(READY)) {
        startLog += `${line}\n`;
      } else if (startLog.includes(FUNCTIONS_LOADED)) {
        ready = true;
        resolve();
      } else {
        // The Firebase CLI reports readiness even then.
        fail("The functions failed to load.");
      }
    }

    for (const input of streams) {
      createInterface({ input })
        .on("line", onLine)
        .on("close", () => fail("The emulators did not start."));
    }
  });
}
