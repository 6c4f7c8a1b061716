import { LOOPBACK, ports, PROJECT_ID } from "./emulatorSettings";
import { runCommand } from "./runner/command";
import { untilInterrupted } from "./runner/processes";
import { withEmulators } from "./runner/withEmulators";

runCommand(() =>
  withEmulators({}, () => {
    console.log(`The emulators are ready and empty, as project ${PROJECT_ID}. Ctrl-C stops them.`);
    for (const [name, port] of Object.entries(ports)) console.log(`  ${name.padEnd(10)} ${LOOPBACK}:${port}`);
    return untilInterrupted();
  }),
);
