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

/** The NFA comes first until the request is approved, and the lines do from then on. */
export function RequestContents({ request }: { request: PurchaseRequest }) {
  const isApproved = request.approvedAt !== null;
  const nfaCard = <NfaCard request={request} />;
  return (
    <>
      {!isApproved && nfaCard}
      <LinesCard record={request}>
        <DeliveryAddress request={request} />
      </LinesCard>
      {isApproved && nfaCard}
    </>
  );
}
