// Many others reach a port that browsers block, such as 5060, or that the Firebase CLI takes for itself, such as 9299.
const VALID_OFFSETS = [0, 100, 300, 500, 700, 900];

/** Parses MOHAR_PORT_OFFSET, which is added to every port so that several checkouts can run side by side. */
export function parsePortOffset(setting = ""): number {
  const portOffset = Number(setting);
  if (!VALID_OFFSETS.includes(portOffset)) {
    throw new Error(`MOHAR_PORT_OFFSET must be one of ${VALID_OFFSETS.join(", ")}, but is "${setting}".`);
  }
  return portOffset;
}
