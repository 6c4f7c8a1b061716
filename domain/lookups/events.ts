import type { AdminEvent, AuditEvent, RecordEvent } from "../events";
import type { Kind } from "../model";
import { is, type Lookup } from "./lookup";

export const getTimelineLookup = (kind: Kind, id: string): Lookup<RecordEvent> => ({
  collection: "auditEvents",
  anyOf: [[is("entityType", kind), is("entityId", id)]],
  orderBy: ["seq", "asc"],
});

export const getUpdatesLookup = (userId: string): Lookup<RecordEvent> => ({
  collection: "auditEvents",
  anyOf: [[["recipientIds", "array-contains", userId]]],
  orderBy: ["at", "desc"],
});

export const getAdminEventsLookup = (): Lookup<AdminEvent> => ({
  collection: "auditEvents",
  anyOf: [[["entityType", "in", ["user", "master"]]]],
  orderBy: ["at", "desc"],
});

/** The events that `actorId` wrote in the call with `opId`. There are none unless that call was stored. */
export const getCallEventsLookup = (actorId: string, opId: string): Lookup<AuditEvent> => ({
  collection: "auditEvents",
  anyOf: [[is("actorId", actorId), is("opId", opId)]],
  orderBy: ["seq", "asc"],
});
