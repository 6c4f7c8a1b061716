import { useState, type PropsWithChildren, type ReactNode } from "react";
import type { AnyRecord } from "../../domain/model";
import { getLineLabels } from "../../domain/words/decisionFacts";
import { useDecisionFacts } from "../../lib/reading/useDecisionFacts";
import { useElapsed } from "../../lib/useElapsed";
import { DepartmentMonth } from "../approvals/DepartmentMonth";
import { FactsCard, getFactRows } from "../approvals/FactsCard";
import { ResubmissionCard } from "../approvals/ResubmissionCard";
import { Spinner } from "../kit/EmptyState";
import { VStack } from "../kit/layout";
import { NfaContents } from "./NfaContents";
import { RequestContents } from "./RequestContents";

const FACTS_TIMEOUT_MS = 1500;
const MAX_INITIAL_ROW_COUNT = 3;

interface FactsLayout {
  rowLimit: number;
  /** The facts were not loaded when the layout was chosen, so they get one row of a fixed height. */
  isLate: boolean;
}

type Props = PropsWithChildren<{ record: AnyRecord; latestComment: ReactNode }>;

/**
 * The facts and the contents of a record that the viewer is deciding, followed by `children`. The facts come first,
 * so the rest is laid out only once their height is known: when they have loaded, or after `FACTS_TIMEOUT_MS`.
 */
export function DecisionContents({ record, latestComment, children }: Props) {
  const facts = useDecisionFacts(record);
  const hasTimedOut = useElapsed(FACTS_TIMEOUT_MS);
  const [layout, setLayout] = useState<FactsLayout | null>(null);
  if (layout === null && (!facts.isChecking || hasTimedOut)) {
    const rowLimit = Math.min(Math.max(getFactRows(facts).length, 1), MAX_INITIAL_ROW_COUNT);
    setLayout({ rowLimit, isLate: facts.isChecking });
  }

  const { nfaComparison } = facts;
  const lineLabels = nfaComparison ? getLineLabels(nfaComparison) : undefined;
  const departmentMonth = <DepartmentMonth record={record} />;

  return (
    <>
      {layout ? (
        <FactsCard
          facts={facts}
          rowLimit={layout.rowLimit}
          hasFixedHeight={layout.isLate}
          onExpand={() => setLayout({ rowLimit: Infinity, isLate: false })}
        />
      ) : (
        <Spinner />
      )}
      {/* Mounted while hidden, so that its own reads run beside those of the facts. */}
      <VStack gap="m" style={!layout && { display: "none" }}>
        {latestComment}
        <ResubmissionCard record={record} />
        {record.kind === "nfa" ? (
          <NfaContents nfa={record} footnote={departmentMonth} />
        ) : (
          <RequestContents
            request={record}
            matchesNfa={lineLabels?.size === 0}
            lineLabels={layout?.isLate ? undefined : lineLabels}
            footnote={departmentMonth}
          />
        )}
        {children}
      </VStack>
    </>
  );
}
