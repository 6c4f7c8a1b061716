import { useState } from "react";
import { getUnrequestedLines } from "../../domain/duplicates";
import { getNfaRequestLookups } from "../../domain/lookups/records";
import type { Line } from "../../domain/model";
import { useList, type QueryResult } from "../reading/hooks";
import { useRecord } from "../reading/useRecord";
import { useViewer } from "../session/viewer";

/** Whether waiting would bring nothing newer: the read has succeeded or failed, or the phone is offline. */
const isSettled = ({ data, isError, fetchStatus }: QueryResult<unknown>) =>
  fetchStatus === "paused" || (fetchStatus === "idle" && (data !== undefined || isError));

/** The lines that a new request on the NFA starts with. Undefined until they are known, and constant afterwards. */
export function useUnrequestedLines(nfaId: string): Line[] | undefined {
  const viewer = useViewer();
  const [lines, setLines] = useState<Line[]>();
  const nfaQuery = useRecord("nfa", nfaId);
  const nfa = nfaQuery.data;
  const needsRequests = nfa && nfa.lines.length > 0 && nfa.liveRequestCount > 0;
  const requests = useList(needsRequests ? getNfaRequestLookups(nfaId, viewer) : []);

  const isReady = (nfa?.status === "approved" || isSettled(nfaQuery)) && (!needsRequests || isSettled(requests));
  if (isReady && !lines) setLines(nfa ? getUnrequestedLines(nfa, requests.data ?? []) : []);
  return lines;
}
