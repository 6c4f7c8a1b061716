import type { Change } from "./changes";
import type { Action, ActorRole, Instant, Kind, Line, Status } from "./model";

export type AdminAction = "create" | "edit" | "deactivate" | "reactivate" | "set_away";

interface EventBase {
  id: string;
  entityId: string;
  /** Its position on the entity's timeline, from 1 and without gaps. */
  seq: number;
  /** The entity's version once the call was stored. */
  version: number;
  opId: string;
  /** Tells a repeat of the call from another call with the same `opId`. */
  callHash: string;
  actorId: string;
  actorName: string;
  actorRole: ActorRole;
  fromStatus: Status | null;
  toStatus: Status | null;
  remarks: string | null;
  changes: Change[];
  recipientIds: string[];
  /** A record's number, or the name of a person or master item. */
  subject: string;
  /** A record's title, or what sort of thing the subject is: "Cost centre". */
  title: string;
  at: Instant;
}

export interface RecordEvent extends EventBase {
  entityType: Kind;
  action: Action;
  /** The order that an order or refund action concerns. Absent from the events of release 1.0.0. */
  marketplaceOrderId?: string;
  /** The lines that an approval left out. Absent if it left out none. */
  declinedLines?: Line[];
}

export interface AdminEvent extends EventBase {
  entityType: "user" | "master";
  action: AdminAction;
}

export type AuditEvent = RecordEvent | AdminEvent;
