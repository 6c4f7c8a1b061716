import { compareWithNfa, getItemFacts } from "../../domain/decisionFacts";
import type { AnyRecord } from "../../domain/model";
import { describeItemFacts, describeNfaComparison, prioritizeFacts } from "../../domain/words/decisionFacts";
import type { UserMessage } from "../../domain/refusals";
import type { QueryResult } from "./hooks";
import { useRecord } from "./useRecord";
import { useItemHistory } from "./useItemHistory";
import { useNow } from "../useNow";

/** A check that did not run. */
interface SkippedCheck extends UserMessage {
  retry?: () => void;
}

const hasFailed = ({ isError, fetchStatus }: QueryResult<unknown>) => isError || fetchStatus === "paused";

function describeFailure(query: QueryResult<unknown>, message: string): SkippedCheck[] {
  if (!hasFailed(query)) return [];
  return [{ message, help: "Check your connection, and tap to try again", retry: () => void query.refetch() }];
}

/** What the approver of `record` should know, from the records that they may read. */
export function useDecisionFacts(record: AnyRecord) {
  const now = useNow();
  const historyQuery = useItemHistory(record);
  const nfaQuery = useRecord("nfa", record.kind === "pr" ? record.nfaId : null);

  const nfa = nfaQuery.data;
  const nfaComparison = record.kind === "pr" && nfa ? compareWithNfa(record, nfa) : null;
  const notableFacts = prioritizeFacts([
    ...describeItemFacts(getItemFacts(record, historyQuery.data?.requests ?? [], now), now),
    ...(nfa && nfaComparison ? describeNfaComparison(nfaComparison, nfa.id) : []),
  ]);

  const skippedChecks = [
    ...describeFailure(historyQuery, "Could not check earlier requests"),
    ...describeFailure(nfaQuery, "Could not compare with the NFA"),
  ];
  if (record.lines.length > 0 && !historyQuery.isEnabled) {
    skippedChecks.push({
      message: "Earlier requests not checked",
      help: `You cannot see the other requests of ${record.departmentName}`,
    });
  }

  return { notableFacts, skippedChecks, nfaComparison, isChecking: historyQuery.isFetching || nfaQuery.isLoading };
}

export type DecisionFacts = ReturnType<typeof useDecisionFacts>;
