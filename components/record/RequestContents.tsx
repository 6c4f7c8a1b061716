import type { ReactNode } from "react";
import type { PurchaseRequest } from "../../domain/model";
import { CopyButton } from "../kit/CopyButton";
import { Fact } from "../kit/Fact";
import { HStack, VStack } from "../kit/layout";
import { LinesCard } from "./LinesCard";
import { NfaCard } from "./NfaCard";

function DeliveryAddress({ request: { deliveryLocationName, deliveryAddress } }: { request: PurchaseRequest }) {
  const label = deliveryLocationName ? `Deliver to ${deliveryLocationName}` : "Delivery location";
  return (
    <HStack>
      <VStack fill>
        <Fact label={label} value={deliveryAddress} />
      </VStack>
      {deliveryAddress !== null && <CopyButton text={deliveryAddress} label="the address" />}
    </HStack>
  );
}

interface Props {
  request: PurchaseRequest;
  /** Whether every line was compared with the NFA's items, and agrees with them. */
  matchesNfa?: boolean;
  /** Badge labels by line ID. */
  lineLabels?: Map<string, string>;
  /** Shown at the foot of the NFA's card. */
  footnote?: ReactNode;
}

/** The NFA comes first until the request is approved, and the lines do from then on. */
export function RequestContents({ request, matchesNfa, lineLabels, footnote }: Props) {
  const isApproved = request.approvedAt !== null;
  const nfaCard = (
    <NfaCard request={request} matchesNfa={matchesNfa}>
      {footnote}
    </NfaCard>
  );
  return (
    <>
      {!isApproved && nfaCard}
      <LinesCard record={request} lineLabels={lineLabels}>
        <DeliveryAddress request={request} />
      </LinesCard>
      {isApproved && nfaCard}
    </>
  );
}
