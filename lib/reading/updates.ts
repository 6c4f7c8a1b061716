import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { doc, updateDoc, type Firestore } from "firebase/firestore";
import { createContext, use, useEffect, useState } from "react";
import type { RecordEvent } from "../../domain/events";
import { getUnseenUpdatesLookup } from "../../domain/lookups/events";
import type { Instant } from "../../domain/model";
import { toStored } from "../../domain/stored";
import { useServices } from "../backend/services";
import { useViewer } from "../session/viewer";
import { readCount } from "./firestore";
import { keys } from "./keys";

/** The time of the newest event that is addressed to the viewer; 0 if there is none. */
export const NewestUpdateContext = createContext<Instant>(0);

export const useHasUnseenUpdates = () => use(NewestUpdateContext) > (useViewer().updatesSeenAt ?? 0);

/** The times, by event ID, of updates after `updatesSeenAt` that the viewer was shown on their records. */
const getShownUpdates = (client: QueryClient) =>
  client.getQueryData<Record<string, Instant>>(keys.shownUpdates()) ?? {};

/** `time` is an event's, never the phone's, so that a later update is not taken as seen. */
const storeSeenTime = (liveDb: Firestore, userId: string, time: Instant) =>
  updateDoc(doc(liveDb, "users", userId), toStored({ updatesSeenAt: time }));

// The unread mark then stays until the updates are shown again.
const ignoreFailure = () => undefined;

/** For the list of all updates. Returns the test for those that were unseen when the list opened. */
export function useMarkUpdatesSeen(newestShownAt: Instant | undefined) {
  const { liveDb } = useServices();
  const client = useQueryClient();
  const { id, updatesSeenAt } = useViewer();
  const [initial] = useState(() => ({ seenAt: updatesSeenAt ?? 0, shown: getShownUpdates(client) }));

  useEffect(() => {
    if (newestShownAt && newestShownAt > (updatesSeenAt ?? 0))
      storeSeenTime(liveDb, id, newestShownAt).catch(ignoreFailure);
  }, [liveDb, id, newestShownAt, updatesSeenAt]);

  return (event: RecordEvent) => event.at > initial.seenAt && !(event.id in initial.shown);
}

/** For the `events` of one record. Clears the unread mark once every unseen update has been shown on its record. */
export function useMarkTimelineSeen(events: RecordEvent[] | undefined) {
  const { db, liveDb } = useServices();
  const client = useQueryClient();
  const { id, updatesSeenAt } = useViewer();
  const newestUpdateAt = use(NewestUpdateContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    const seenAt = updatesSeenAt ?? 0;
    const updates = events?.filter(({ at, recipientIds }) => at > seenAt && recipientIds.includes(id)) ?? [];
    if (!isFocused || updates.length === 0) return;

    const shownTimes = new Map(Object.entries(getShownUpdates(client)).filter(([, at]) => at > seenAt));
    for (const update of updates) shownTimes.set(update.id, update.at);
    client.setQueryData(keys.shownUpdates(), Object.fromEntries(shownTimes));
    if (Math.max(...shownTimes.values()) !== newestUpdateAt) return;

    readCount(db, getUnseenUpdatesLookup(id, seenAt))
      .then((unseenCount) => (unseenCount === shownTimes.size ? storeSeenTime(liveDb, id, newestUpdateAt) : undefined))
      .catch(ignoreFailure);
  }, [db, liveDb, client, id, events, updatesSeenAt, newestUpdateAt, isFocused]);
}
