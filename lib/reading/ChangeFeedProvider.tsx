import { useQueryClient } from "@tanstack/react-query";
import { secondsToMilliseconds } from "date-fns/secondsToMilliseconds";
import type { Auth } from "firebase/auth";
import { createContext, use, useEffect, useEffectEvent, useRef, useState, type PropsWithChildren } from "react";
import { getChangeLookups } from "../../domain/lookups/changes";
import type { Instant } from "../../domain/model";
import { useServices } from "../backend/services";
import { useOnline } from "../device/useOnline";
import { useViewer } from "../session/viewer";
import { subscribeWithRetry } from "../subscribeWithRetry";
import { runChangeFeed } from "./changeFeed";
import { refreshQueries } from "./refresh";
import { NewestUpdateContext } from "./updates";

const RETRY_DELAY_MS = 3000;
// Each restart reads the focused screen again, so this bounds what a flapping connection costs.
const RESTART_DELAY_MS = 500;

const FeedFailureContext = createContext(false);

/** True while changes do not reach the cache, although the phone is online. */
export const useHasFeedFailed = () => use(FeedFailureContext);

/** A server time that precedes every read from now on, since each carries this token or a later one. */
async function getTokenIssueTime(auth: Auth): Promise<Instant> {
  await auth.authStateReady();
  const token = await auth.currentUser?.getIdTokenResult();
  return secondsToMilliseconds(Number(token?.claims.iat ?? 0));
}

/** Runs the change feed. Mount it before any screen. */
export function ChangeFeedProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const client = useQueryClient();
  const viewer = useViewer();
  const isOnline = useOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const [newestUpdateAt, setNewestUpdateAt] = useState(0);
  const isFirstRun = useRef(isOnline);

  const runFeed = useEffectEvent(async (signal: AbortSignal) => {
    const isRestart = !isFirstRun.current;
    isFirstRun.current = false;
    // At launch the screens read while the feed starts, so only a write since then can have been missed by both.
    const currentUntil = isRestart ? 0 : await getTokenIssueTime(services.auth);
    const onStart = (lastWriteAt: Instant) => {
      setHasFailed(false);
      if (lastWriteAt >= currentUntil) refreshQueries(client, () => true);
    };
    const onUpdate = ({ at }: { at: number }) => setNewestUpdateAt((newest) => Math.max(newest, at));
    return runChangeFeed(services, client, getChangeLookups(viewer), { onStart, onUpdate }, signal);
  });

  const grants = [...viewer.roles, ...viewer.headedDepartmentIds].join();
  useEffect(() => {
    if (!isOnline) return;
    return subscribeWithRetry((scheduleRetry) => {
      const controller = new AbortController();

      function handleEnd(isFailure: boolean) {
        if (controller.signal.aborted) return;
        setHasFailed(isFailure);
        scheduleRetry(isFailure ? RETRY_DELAY_MS : RESTART_DELAY_MS);
      }

      runFeed(controller.signal).then(
        () => handleEnd(false),
        () => handleEnd(true),
      );
      return () => controller.abort();
    });
  }, [isOnline, grants]);

  return (
    <FeedFailureContext value={hasFailed}>
      <NewestUpdateContext value={newestUpdateAt}>{children}</NewestUpdateContext>
    </FeedFailureContext>
  );
}
