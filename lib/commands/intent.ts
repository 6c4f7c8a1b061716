import type { CommandInput, CommandName, Receipt } from "../../domain/schemas/commands";

/** A callable's name with its own input. */
export type Intent = {
  [Name in CommandName]: { name: Name } & Omit<
    CommandInput<Name>,
    "id" | "version" | "opId" | "returnRecord" | "prefetchIds"
  >;
}[CommandName];

/** What a tap asks for. */
export interface CommandRequest {
  /** The document, at the version that the user saw; for something new, a fresh ID and version 0. */
  target: Receipt;
  intent: Intent;
  /** Announced once the server has stored it. */
  success: string;
  /** Names the document when the outcome is announced on another screen, or after a restart. */
  subject?: string;
}

/** A document that commands act on. Only records have a `number`. */
export type CommandTarget = Receipt & { number?: string };
