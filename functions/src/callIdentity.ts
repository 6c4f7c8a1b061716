import { createHash } from "node:crypto";
import type { Command, CommandName } from "../../domain/schemas/commands";

export interface CallIdentity {
  /** A repeat of the call computes the same ID, and so finds the stored event. */
  firstEventId: string;
  opId: string;
  /** Tells a repeat of the call from another call with the same `opId`. */
  callHash: string;
}

/** Optional inputs added since release 1.0.0. While empty they stay out of the hash, so stored hashes still match. */
const ADDED_INPUTS: Partial<Record<CommandName, string[]>> = {
  createNfa: ["lines"],
  editNfa: ["lines"],
  submitNfa: ["lines"],
  decideRequest: ["declinedLineIds"],
  recordOrder: ["replacesOrderId"],
};

const hashText = (text: string) => createHash("sha256").update(text).digest("hex").slice(0, 32);

const isEmpty = (value: unknown) => value === null || (Array.isArray(value) && value.length === 0);

export function getCallIdentity(name: CommandName, callerId: string, input: Command<CommandName>): CallIdentity {
  const omitEmptyAddedInput = (key: string, value: unknown) =>
    ADDED_INPUTS[name]?.includes(key) && isEmpty(value) ? undefined : value;
  // Without `version`, which the first attempt has raised by the time a live screen retries.
  const hashedInput = { ...input, version: null, returnRecord: undefined, prefetchIds: undefined };
  return {
    firstEventId: hashText(JSON.stringify([callerId, input.id, input.opId])),
    opId: input.opId,
    callHash: hashText(JSON.stringify([name, hashedInput], omitEmptyAddedInput)),
  };
}

/** The ID of the call's event at `index`, from 0. */
export const getEventId = ({ firstEventId }: CallIdentity, index: number) =>
  index === 0 ? firstEventId : `${firstEventId}.${index + 1}`;
