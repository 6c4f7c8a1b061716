import type { Firestore } from "firebase/firestore/lite";
import { hasAnyRole } from "../../domain/access";
import { findAlert } from "../../domain/alerts/alerts";
import { getWaitingViews } from "../../domain/alerts/waiting";
import { getDay } from "../../domain/days";
import type { RecordEvent } from "../../domain/events";
import { getNewlyApprovedLookup } from "../../domain/lookups/alerts";
import { getUnseenUpdatesLookup } from "../../domain/lookups/events";
import { views } from "../../domain/lookups/records";
import type { Instant, User } from "../../domain/model";
import { recordCollections } from "../../domain/stored";
import { readCount, readMany, readOne } from "../reading/firestore";
import { loadCheckpoint, loadHandledSeq, MAX_EVENT_AGE_MS } from "./storage";

const MAX_UPDATES_PER_CHECK = 100;

/** An event's time is taken before its commit, so it can be stored up to a callable's timeout after a newer one. */
const CHECKPOINT_OVERLAP_MS = 60_000;

/** The records of those `updates` that have been neither announced nor shown. */
async function readUpdatedRecords(db: Firestore, updates: RecordEvent[]) {
  const kindsById = new Map<string, RecordEvent["entityType"]>();
  for (const { entityId, entityType, seq } of updates) {
    if (seq > (await loadHandledSeq(entityId))) kindsById.set(entityId, entityType);
  }
  const records = await Promise.all([...kindsById].map(([id, kind]) => readOne(db, [recordCollections[kind], id])));
  return records.filter((record) => record !== null);
}

/** What `viewer` has not been told yet, and the checkpoint to save once they have. */
export async function readAlerts(db: Firestore, viewer: User, now: Instant) {
  const previousCheckpoint = await loadCheckpoint();
  const since = Math.max(previousCheckpoint - CHECKPOINT_OVERLAP_MS, now - MAX_EVENT_AGE_MS);
  const [updates, approvedRequests] = await Promise.all([
    readMany(db, getUnseenUpdatesLookup(viewer.id, Math.max(since, viewer.updatesSeenAt ?? 0)), MAX_UPDATES_PER_CHECK),
    hasAnyRole(viewer, "buyer") ? readMany(db, getNewlyApprovedLookup(since)) : [],
  ]);

  const records = [...approvedRequests, ...(await readUpdatedRecords(db, updates))];
  const uniqueRecords = [...new Map(records.map((record) => [record.id, record])).values()];
  const alerts = await Promise.all(
    uniqueRecords.map(async (record) => findAlert(viewer, record, updates, await loadHandledSeq(record.id))),
  );

  const eventTimes = [...updates, ...approvedRequests.map(({ lastChange }) => lastChange)].map(({ at }) => at);
  return {
    alerts: alerts.filter((alert) => alert !== null),
    checkpoint: Math.min(now, Math.max(previousCheckpoint, ...eventTimes)),
  };
}

export async function readWaitingCount(db: Firestore, viewer: User, now: Instant): Promise<number> {
  const lookups = getWaitingViews(viewer).flatMap((view) => views[view](viewer, getDay(now)));
  const counts = await Promise.all(lookups.map((lookup) => readCount(db, lookup)));
  return counts.reduce((total, count) => total + count, 0);
}
