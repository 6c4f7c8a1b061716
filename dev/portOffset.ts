// Other offsets can reach a port that browsers block, such as 5060, or one of another checkout's.
const VALID_OFFSET = /^(0|[1-9]00)?$/;

/** Parses MOHAR_PORT_OFFSET, which is added to every port so that several checkouts can run side by side. */
export function parsePortOffset(setting = ""): number {
  if (!VALID_OFFSET.test(setting)) {
    throw new Error(`MOHAR_PORT_OFFSET must be a multiple of 100 from 0 to 900, but is "${setting}".`);
  }
  return Number(setting);
}
