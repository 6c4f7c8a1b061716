const MAX_PORT_OFFSET = 20_000;

/** Parses MOHAR_PORT_OFFSET, which is added to every port so that several checkouts can run side by side. */
export function parsePortOffset(setting = ""): number {
  const portOffset = Number(setting);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
    throw new Error(`MOHAR_PORT_OFFSET must be a whole number from 0 to ${MAX_PORT_OFFSET}, but is "${setting}".`);
  }
  return portOffset;
}
