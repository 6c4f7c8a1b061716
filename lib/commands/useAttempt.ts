import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import type { Receipt } from "../../domain/schemas/commands";
import type { Outcome } from "./attemptManager";
import { useAttemptManager } from "./AttemptsProvider";
import type { CommandRequest } from "./intent";

interface Options {
  /** The document as it now is; for something new, a fresh ID and version 0. */
  target: Receipt;
  /** The version that the user's input is based on; by default `target.version` at mount. */
  initialVersion?: number;
  /** Called while the component is mounted. After that, outcomes are announced in a toast. */
  onOutcome: (outcome: Outcome) => void;
}

/**
 * The attempt under `key`, for a form or a sheet. Each call carries the version that the user started from, however
 * far `target` has moved since; only after they have been told of the conflict does the next tap carry the newer one.
 */
export function useAttempt(key: string, { target, initialVersion = target.version, onOutcome }: Options) {
  const manager = useAttemptManager();
  const pendingCall = useSyncExternalStore(manager.subscribe, () => manager.getAttempt(key).pendingCall);
  const failure = useSyncExternalStore(manager.subscribe, () => manager.getAttempt(key).failure);
  const saveState = useSyncExternalStore(manager.subscribe, () => manager.getSaveState(key));
  const [baseVersion, setBaseVersion] = useState(initialVersion);

  const handleOutcome = useEffectEvent(onOutcome);
  useEffect(() => manager.handleOutcomes(key, (outcome) => handleOutcome(outcome)), [manager, key]);
  useEffect(() => () => manager.dismissFailure(key), [manager, key]);
  // An unconfirmed call may be what changed the document.
  useEffect(() => void manager.readOutcomes(), [manager, target.version]);

  function send(request: Omit<CommandRequest, "target">) {
    const version = failure?.reason === "changed" ? target.version : baseVersion;
    setBaseVersion(version);
    void manager.send(key, { ...request, target: { id: target.id, version } });
  }

  function rebase(version: number) {
    setBaseVersion(version);
    manager.dismissFailure(key);
  }

  return { pendingCall, failure, saveState, baseVersion, send, rebase };
}
