import type { Person } from "../access";
import type { AdminEvent, AuditEvent, RecordEvent } from "../events";
import type { Instant, Kind } from "../model";
import { compactConditions, is, type Lookup } from "./lookup";

/** `seqRange` includes both of its ends. */
export const getTimelineLookup = (
  kind: Kind,
  id: string,
  seqRange?: { from: number; to: number },
): Lookup<RecordEvent> => ({
  collection: "auditEvents",
  anyOf: [
    compactConditions(
      is("entityType", kind),
      is("entityId", id),
      seqRange && ["seq", ">=", seqRange.from],
      seqRange && ["seq", "<=", seqRange.to],
    ),
  ],
  orderBy: ["seq", "asc"],
});

export const getUpdatesLookup = (userId: string): Lookup<RecordEvent> => ({
  collection: "auditEvents",
  anyOf: [[["recipientIds", "array-contains", userId]]],
  orderBy: ["at", "desc"],
});

export const getUnseenUpdatesLookup = (userId: string, seenAt: Instant): Lookup<RecordEvent> => ({
  ...getUpdatesLookup(userId),
  anyOf: [
    [
      ["recipientIds", "array-contains", userId],
      ["at", ">=", seenAt + 1],
    ],
  ],
});

export const getAdminEventsLookup = (): Lookup<AdminEvent> => ({
  collection: "auditEvents",
  anyOf: [[["entityType", "in", ["user", "master"]]]],
  orderBy: ["at", "desc"],
});

/** The events that `actor` wrote in the call with `opId`. There are none unless that call was stored. */
export const getCallEventsLookup = (actor: Person, opId: string): Lookup<AuditEvent> => ({
  collection: "auditEvents",
  anyOf: [[is("actorId", actor.id), ["actorRole", "in", actor.roles], is("opId", opId)]],
  orderBy: ["seq", "asc"],
});
