import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { doc, onSnapshot } from "firebase/firestore";
import type { Functions } from "firebase/functions";
import { createContext, use, useCallback, useEffect, useRef, useState, type PropsWithChildren } from "react";
import { WARM_UP_INPUT } from "../../domain/schemas/commands";
import { useScreenReaderAnnouncement } from "../announce";
import { useServices } from "../backend/services";
import { call } from "../commands/call";
import { toFailure, UNCONFIRMED } from "../commands/failure";
import { useViewer } from "../session/viewer";
import { OFFLINE_MESSAGE, useOnline } from "./useOnline";

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_INTERVAL_MS = 3000;

const IsReachableContext = createContext(true);
const ProbeServerContext = createContext<() => void>(() => undefined);

/** False without a connection, and on one that does not reach the server. */
export function useCanReachServer(): boolean {
  const isOnline = useOnline();
  return use(IsReachableContext) && isOnline;
}

/** The function to call after a request has failed. */
export const useProbeServer = () => use(ProbeServerContext);

/** Any reply shows that the server is reachable, a refusal too. */
const sendProbe = (functions: Functions) =>
  call(functions, "previewApprover", WARM_UP_INPUT, PROBE_TIMEOUT_MS).then(
    () => true,
    (error: unknown) => toFailure(error) !== UNCONFIRMED,
  );

/** Probes the server at any sign that the connection does not reach it, and then repeatedly until it replies. */
export function ReachabilityProvider({ children }: PropsWithChildren) {
  const userId = useViewer().id;
  const { liveDb, functions } = useServices();
  const client = useQueryClient();
  const [isReachable, setIsReachable] = useState(true);
  const isProbing = useRef(false);
  useScreenReaderAnnouncement(isReachable ? undefined : OFFLINE_MESSAGE);

  const probeServer = useCallback(() => {
    if (isProbing.current || !onlineManager.isOnline()) return;
    isProbing.current = true;
    void sendProbe(functions).then((hasReplied) => {
      isProbing.current = false;
      setIsReachable(hasReplied);
    });
  }, [functions]);

  useEffect(() => {
    const unsubscribers = [
      onlineManager.subscribe(probeServer),
      client.getQueryCache().subscribe((event) => {
        if (event.type === "updated" && ["failed", "error"].includes(event.action.type)) probeServer();
      }),
      // The session already listens to this document, so this listener costs no read.
      onSnapshot(
        doc(liveDb, "users", userId),
        { includeMetadataChanges: true },
        ({ metadata }) => metadata.fromCache && probeServer(),
        probeServer,
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [client, liveDb, userId, probeServer]);

  useEffect(() => {
    if (isReachable) return;
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isReachable, probeServer]);

  useEffect(() => {
    if (isReachable) void client.invalidateQueries({ predicate: ({ state }) => state.status === "error" });
  }, [isReachable, client]);

  return (
    <IsReachableContext value={isReachable}>
      <ProbeServerContext value={probeServer}>{children}</ProbeServerContext>
    </IsReachableContext>
  );
}
