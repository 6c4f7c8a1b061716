// Many others reach a port that browsers block, such as 5060, or one of another checkout's.
const VALID_OFFSETS = [0, 100, 200, 300, 400, 500, 600, 700, 800, 900];

/** Parses MOHAR_PORT_OFFSET, which is added to every port so that several checkouts can run side by side. */
export function parsePortOffset(setting = ""): number {
  const portOffset = Number(setting);
  if (!VALID_OFFSETS.includes(portOffset)) {
    throw new Error(`MOHAR_PORT_OFFSET must be one of ${VALID_OFFSETS.join(", ")}, but is "${setting}".`);
  }
  return portOffset;
}
