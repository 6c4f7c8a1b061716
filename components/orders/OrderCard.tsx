import type { PropsWithChildren } from "react";
import { formatDay, formatMoment } from "../../domain/days";
import type { OrderInfo, PurchaseRequest } from "../../domain/model";
import { isOverEstimate } from "../../domain/money";
import { joinWithDots } from "../../domain/text";
import { fieldLabels } from "../../domain/words/labels";
import { useNow } from "../../lib/useNow";
import { Badge } from "../kit/Badge";
import { AmountLine, Fact, FactPair } from "../kit/Fact";
import { HStack, Caption, Card, VStack, Divider } from "../kit/layout";
import { Txt } from "../kit/Txt";

interface Props {
  request: PurchaseRequest;
  order: OrderInfo;
}

function ProofOfDelivery({ request, order }: Props) {
  const now = useNow();
  if (order.deliveredAt === null) return null;
  const confirmed =
    order.deliveredConfirmedAt !== null &&
    joinWithDots(request.requesterName, formatMoment(order.deliveredConfirmedAt, now));
  return (
    <>
      <Divider />
      <Txt as="strong">Proof of delivery</Txt>
      <Fact
        label="Marked delivered by"
        value={joinWithDots(order.deliveredMarkedByName, formatMoment(order.deliveredAt, now))}
      />
      <Fact label="Confirmed by" value={confirmed || "Not confirmed"} />
      <Fact label="Delivered to" value={request.deliveryAddress} />
    </>
  );
}

export function OrderCard({ request, order, children }: PropsWithChildren<Props>) {
  return (
    <>
      <Caption>Order</Caption>
      <Card gap="m" role="region" aria-label="Order">
        <Fact label={fieldLabels.marketplaceOrderId} value={order.marketplaceOrderId} />
        <FactPair>
          <Fact label={fieldLabels.orderDate} value={formatDay(order.orderDate)} />
          <Fact label="Expected delivery" value={formatDay(order.expectedDeliveryDate)} />
        </FactPair>
        <Fact label={fieldLabels.sellerName} value={order.sellerName} />
        <FactPair>
          <Fact label={fieldLabels.invoiceRef} value={order.invoiceRef} />
          <Fact label={fieldLabels.buyerId} value={request.buyerName} />
        </FactPair>
        <VStack>
          <AmountLine strong label={fieldLabels.actualAmountPaise} paise={order.actualAmountPaise} />
          <HStack wrap spaceBetween>
            <Txt as="fine">Including GST and delivery</Txt>
            {isOverEstimate(order.actualAmountPaise, request.estimatedTotalPaise) && (
              <Badge tone="returned" label="Above 110% of estimate" />
            )}
          </HStack>
        </VStack>
        {children}
        <ProofOfDelivery request={request} order={order} />
      </Card>
      <Caption>As approved</Caption>
    </>
  );
}
