import type { AdminEvent, RecordEvent } from "../events";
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
