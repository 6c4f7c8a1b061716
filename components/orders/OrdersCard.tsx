import { StyleSheet, View } from "react-native";
import { getAuditMarks } from "../../domain/auditMarks";
import { formatMoment } from "../../domain/days";
import type { Instant, PurchaseRequest } from "../../domain/model";
import { isFlagged } from "../../domain/orders";
import { joinWithDots } from "../../domain/text";
import { space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { Badge } from "../kit/Badge";
import { Fact } from "../kit/Fact";
import { Caption, Card, HStack, RowsCard, VStack } from "../kit/layout";
import { Txt } from "../kit/Txt";
import { OrderRow } from "./OrderRow";

interface Props {
  request: PurchaseRequest;
}

function ProofOfDelivery({ request: { order, deliveryAddress } }: Props) {
  const now = useNow();
  if (!order?.deliveredAt) return null;
  const formatSignature = (name: string | null, at: Instant | null) =>
    at === null ? "Not confirmed" : joinWithDots(name, formatMoment(at, now));
  return (
    <>
      <Caption>Proof of delivery</Caption>
      <Card gap="m" role="region" aria-label="Proof of delivery">
        <Fact label="Marked delivered by" value={formatSignature(order.deliveredMarkedByName, order.deliveredAt)} />
        <Fact
          label="Confirmed by"
          value={formatSignature(order.deliveredConfirmedByName, order.deliveredConfirmedAt)}
        />
        <Fact label="Delivered to" value={deliveryAddress} />
      </Card>
    </>
  );
}

function OrdersFooter({ request }: Props) {
  const marks = [...(isFlagged(request) ? ["Above 110% of estimate"] : []), ...getAuditMarks(request)];
  return (
    <VStack gap="s" style={styles.footer}>
      {marks.length > 0 && (
        <HStack wrap gap="xs">
          {marks.map((mark) => (
            <Badge key={mark} tone="returned" label={mark} />
          ))}
        </HStack>
      )}
      <Txt as="fine">
        {joinWithDots("Including GST and delivery", request.buyerName && `Buyer: ${request.buyerName}`)}
      </Txt>
    </VStack>
  );
}

/** A request's orders, with their refunds, marks and proof of delivery. Renders nothing before the first order. */
export function OrdersCard({ request }: Props) {
  const { orders } = request;
  if (orders.length === 0) return null;
  const caption = orders.length === 1 ? "Order" : `${orders.length} orders`;
  return (
    <>
      <Caption>{caption}</Caption>
      <View role="region" aria-label={caption}>
        <RowsCard>
          {orders.map((order) => (
            <OrderRow key={order.marketplaceOrderId} request={request} order={order} />
          ))}
          <OrdersFooter request={request} />
        </RowsCard>
      </View>
      <ProofOfDelivery request={request} />
      <Caption>{request.approvedAt === null ? "As requested" : "As approved"}</Caption>
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: space.m } });
