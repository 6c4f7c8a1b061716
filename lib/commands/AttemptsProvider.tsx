import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState, type PropsWithChildren } from "react";
import { announce } from "../announce";
import { useServices } from "../backend/services";
import { useProbeServer } from "../device/ReachabilityProvider";
import { requiredContext } from "../requiredContext";
import { useViewer } from "../session/viewer";
import { createAttemptStorage, loadAttempts } from "../storage/attemptStorage";
import { createAttemptManager, type AttemptManager, type Outcome } from "./attemptManager";
import { createCommandServer } from "./commandServer";

// With `MAX_MISS_COUNT`, a call is looked for during 90 seconds. A callable times out after 60.
const OUTCOME_POLL_INTERVAL_MS = 3000;

const [AttemptManagerContext, useAttemptManager] = requiredContext<AttemptManager>("AttemptsProvider");
export { useAttemptManager };

function announceOutcome(outcome: Outcome) {
  const { success, subject, input } = outcome.call;
  const message = "failure" in outcome ? outcome.failure.message : success;
  const isReplyToButton = input === null && !outcome.isRecovered;
  const needsSubject = subject !== undefined && !isReplyToButton && !message.includes(subject);
  announce(needsSubject ? `${subject}: ${message}` : message, "failure" in outcome ? "error" : "success");
}

/** Loads the viewer's stored attempts, and finds out the outcome of each call that has had no reply. */
export function AttemptsProvider({ children }: PropsWithChildren) {
  const viewer = useViewer();
  const userId = viewer.id;
  const getViewer = useEffectEvent(() => viewer);
  const services = useServices();
  const client = useQueryClient();
  const probeServer = useProbeServer();
  const [manager, setManager] = useState<AttemptManager>();

  useEffect(() => {
    // Commands must work even if storage cannot be read.
    const managerPromise = loadAttempts(userId)
      .catch(() => [])
      .then((storedAttempts) =>
        createAttemptManager(storedAttempts, {
          storage: createAttemptStorage(userId),
          server: createCommandServer(services, client, () => getViewer(), probeServer),
          createOpId: randomUUID,
          onUnhandledOutcome: announceOutcome,
        }),
      );
    void managerPromise.then(setManager);
    return () => void managerPromise.then(({ stop }) => stop());
  }, [services, client, userId, probeServer]);

  useEffect(() => {
    if (!manager) return;
    void manager.readOutcomes();
    const timer = setInterval(() => void manager.readOutcomes(), OUTCOME_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [manager]);

  return manager && <AttemptManagerContext value={manager}>{children}</AttemptManagerContext>;
}
