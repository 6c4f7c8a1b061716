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

const REQUESTS_AT_FIRST = 10;

function RequestsOn({ nfa }: { nfa: Nfa }) {
  const viewer = useViewer();
  const list = useList(nfa.requestCount > 0 ? getNfaRequestLookups(nfa.id, viewer) : [], REQUESTS_AT_FIRST);
  return (
    <>
      <Caption>Purchase requests</Caption>
      <RowsCard>
        <VStack style={{ paddingVertical: space.m }}>
          {nfa.requestedPaise > 0 ? (
            <AmountLine strong label="Requested in all" paise={nfa.requestedPaise} />
          ) : (
            <Txt>No requests yet</Txt>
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

export function NfaContents({ nfa }: { nfa: Nfa }) {
  return (
    <>
      <Card gap="m">
        <Fact label={fieldLabels.justification} value={nfa.justification} />
        <Fact label={fieldLabels.requirementDetails} value={nfa.requirementDetails} />
        <Fact label={fieldLabels.budgetRef} value={nfa.budgetRef} />
        <Fact label={fieldLabels.costCentreId} value={nfa.costCentreName} />
      </Card>
      {nfa.status === "approved" && <RequestsOn nfa={nfa} />}
    </>
  );
}
