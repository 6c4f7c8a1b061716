import { StyleSheet } from "react-native";
import { formatNearDay, getDay } from "../../domain/days";
import type { Order, PurchaseRequest, Refund } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { getOrderRefunds } from "../../domain/orders";
import { joinWithDots } from "../../domain/text";
import { useViewer } from "../../lib/session/viewer";
import { palette, space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { selectActions } from "../actions/actionRules";
import { MoreMenu } from "../actions/MoreMenu";
import { RecordActionButtons } from "../actions/RecordActionButtons";
import { CopyButton } from "../kit/CopyButton";
import { HStack, surfaces, VStack } from "../kit/layout";
import { Txt } from "../kit/Txt";
import { ADD_INVOICE_LABEL, getSingleOrderRules } from "./singleOrderActions";

function RefundLine({ refund }: { refund: Refund }) {
  return (
    <HStack wrap spaceBetween align="baseline" style={styles.refund}>
      <Txt as="detail" style={surfaces.besideAmount}>
        Refund, {formatNearDay(refund.refundDate, useNow())}: {refund.note}
      </Txt>
      <Txt as="amount">{formatRupees(-refund.amountPaise)}</Txt>
    </HStack>
  );
}

export function OrderRow({ request, order }: { request: PurchaseRequest; order: Order }) {
  const now = useNow();
  const actions = selectActions(getSingleOrderRules(request, order), { record: request, viewer: useViewer(), now });
  const addInvoiceAction = actions.find(({ label }) => label === ADD_INVOICE_LABEL);
  const { marketplaceOrderId, cancelledAt } = order;
  const cancelledStyle = cancelledAt !== null && styles.cancelled;
  const outcome =
    cancelledAt === null
      ? `due ${formatNearDay(order.expectedDeliveryDate, now)}`
      : `cancelled ${formatNearDay(getDay(cancelledAt), now)}`;

  return (
    <VStack testID="order-row" style={styles.row}>
      <HStack wrap spaceBetween>
        <CopyButton text={marketplaceOrderId} label={`order ID ${marketplaceOrderId}`}>
          <Txt as="strong" style={cancelledStyle}>
            {marketplaceOrderId}
          </Txt>
        </CopyButton>
        <Txt as="amount" style={cancelledStyle}>
          {formatRupees(order.actualAmountPaise)}
        </Txt>
      </HStack>
      <HStack gap="xs" style={[styles.details, actions.length > 0 && styles.withMenu]}>
        <VStack fill style={styles.detailLines}>
          <Txt as="detail" selectable>
            {joinWithDots(order.sellerName, order.invoiceRef && `Invoice ${order.invoiceRef}`)}
          </Txt>
          <Txt as="detail">{joinWithDots(`Ordered ${formatNearDay(order.orderDate, now)}`, outcome)}</Txt>
        </VStack>
        <MoreMenu label={`More for order ${marketplaceOrderId}`} title={marketplaceOrderId} actions={actions} />
      </HStack>
      {getOrderRefunds(request, order).map((refund) => (
        <RefundLine key={refund.refundId} refund={refund} />
      ))}
      {addInvoiceAction && request.isInvoiceMissing && order.actualAmountPaise > 0 && (
        <VStack style={styles.link}>
          <RecordActionButtons actions={[{ ...addInvoiceAction, variant: "link", icon: "plus" }]} />
        </VStack>
      )}
    </VStack>
  );
}

// The negative margins let 44-point targets take no more room than what they show.
const styles = StyleSheet.create({
  row: { paddingBottom: space.m },
  details: { marginTop: -space.xs },
  withMenu: { marginRight: -space.m },
  refund: { marginTop: space.xs },
  detailLines: { gap: 2 },
  link: { marginLeft: -space.l, marginBottom: -space.m },
  cancelled: { color: palette.hint, textDecorationLine: "line-through" },
});
