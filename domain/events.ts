import type { Change } from "./changes";
import type { Instant, Kind, Role, Status } from "./model";
import type { Action } from "./workflow";

export type ActorRole = Role | "system";
export type AdminAction = "create" | "edit" | "deactivate" | "reactivate" | "set_away";

interface EventBase {
  id: string;
  entityId: string;
  /** Its place on the entity's timeline, from 1 and without gaps. */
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
}

export interface AdminEvent extends EventBase {
  entityType: "user" | "master";
  action: AdminAction;
}

export type AuditEvent = RecordEvent | AdminEvent;
