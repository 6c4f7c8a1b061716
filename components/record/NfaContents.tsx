import type { ReactNode } from "react";
import { getNfaRequestLookups } from "../../domain/lookups/records";
import type { Nfa } from "../../domain/model";
import { fieldLabels } from "../../domain/words/labels";
import { useList } from "../../lib/reading/hooks";
import { useViewer } from "../../lib/session/viewer";
import { space } from "../../lib/tokens";
import { AmountLine, Fact } from "../kit/Fact";
import { Caption, Card, VStack, RowsCard } from "../kit/layout";
import { LoadMoreButton, NotLoaded } from "../kit/Loaded";
import { Txt } from "../kit/Txt";
import { RecordRow } from "../lists/RecordRow";
import { LinesCard } from "./LinesCard";

const REQUEST_PAGE_SIZE = 10;

function NfaRequests({ nfa }: { nfa: Nfa }) {
  const viewer = useViewer();
  const list = useList(nfa.requestCount > 0 ? getNfaRequestLookups(nfa.id, viewer) : [], REQUEST_PAGE_SIZE);
  return (
    <>
      <Caption>Purchase requests</Caption>
      <RowsCard>
        <VStack style={{ paddingVertical: space.m }}>
          {nfa.requestedPaise > 0 ? (
            <AmountLine strong label="Requested in all" paise={nfa.requestedPaise} />
          ) : (
            <Txt>{nfa.requestCount > 0 ? "Nothing is requested now" : "No requests yet"}</Txt>
          )}
          {nfa.requestCount > 0 && <Txt as="fine">Draft, rejected and cancelled ones do not count.</Txt>}
        </VStack>
        {list.data?.map((request) => (
          <RecordRow key={request.id} record={request} context="nfa" />
        ))}
        {!list.data && nfa.requestCount > 0 && <NotLoaded query={list} what="its requests" />}
      </RowsCard>
      <LoadMoreButton list={list} />
    </>
  );
}

/** `footnote` is shown below the fields. */
export function NfaContents({ nfa, footnote }: { nfa: Nfa; footnote?: ReactNode }) {
  const hasItems = nfa.lines.length > 0;
  return (
    <>
      <Card gap="m">
        <Fact label={fieldLabels.justification} value={nfa.justification} />
        {(nfa.requirementDetails !== "" || !hasItems) && (
          <Fact label={fieldLabels.requirementDetails} value={nfa.requirementDetails} />
        )}
        <Fact label={fieldLabels.budgetRef} value={nfa.budgetRef} />
        <Fact label={fieldLabels.costCentreId} value={nfa.costCentreName} />
        {footnote}
      </Card>
      {hasItems && (
        <>
          <Caption>Items</Caption>
          <LinesCard record={nfa} />
        </>
      )}
      {(nfa.status === "approved" || nfa.requestCount > 0) && <NfaRequests nfa={nfa} />}
    </>
  );
}
