import { useState } from "react";
import * as z from "zod";
import { getDay } from "../../domain/days";
import { lengths } from "../../domain/limits";
import type { Order, PurchaseRequest } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { normalizeOrderId } from "../../domain/orderIds";
import { orderNoteHelp } from "../../domain/orderRules";
import { getOrderedPaise } from "../../domain/orders";
import { requiredText } from "../../domain/schemas/text";
import { fieldLabels } from "../../domain/words/labels";
import { createOrderSchema, getOrderValues, previewNoteCause } from "../../lib/forms/orderForm";
import { useEditForm } from "../../lib/forms/useEditForm";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { useNow } from "../../lib/useNow";
import type { SheetProps } from "../actions/NoteSheet";
import { useUnavailableReason } from "../actions/useUnavailableReason";
import { Callout } from "../kit/Callout";
import { CommandSheet } from "../kit/CommandSheet";
import { DateField } from "../kit/DateField";
import { VStack } from "../kit/layout";
import { TextField } from "../kit/TextField";
import { Txt } from "../kit/Txt";
import { getOrderSheetName, type OrderSheetProps } from "./orderSheetProps";
import { RecentSellers } from "./RecentSellers";
import { SuggestedAmountField } from "./SuggestedAmountField";

interface Props extends SheetProps {
  record: PurchaseRequest;
  action: "record_order" | "add_order" | "correct_order";
  sheetName?: string;
  replacedOrder?: Order | null;
}

function getAmountHint(request: PurchaseRequest, replacedOrder: Order | null): string {
  const hint = `Including GST and delivery. Approved at ${formatRupees(request.approvedTotalPaise ?? 0)}`;
  const otherOrdersPaise = getOrderedPaise(request) - (replacedOrder?.actualAmountPaise ?? 0);
  return otherOrdersPaise > 0 ? `${hint}, with ${formatRupees(otherOrdersPaise)} in other orders.` : `${hint}.`;
}

function OrderFormSheet({ record, label, onClose, action, sheetName = action, replacedOrder = null }: Props) {
  const today = getDay(useNow());
  const [openingDay] = useState(today);
  const form = useEditForm(getOrderValues(replacedOrder, openingDay), createOrderSchema(record, replacedOrder, today));
  const { values, bind } = form;
  const noteCause = previewNoteCause(record, replacedOrder, values);

  const getIntent = () =>
    form.whenValid(({ note, ...order }) =>
      action === "add_order"
        ? { name: "addOrder", order, note }
        : { name: "recordOrder", order, note, replacesOrderId: replacedOrder?.marketplaceOrderId },
    );

  return (
    <CommandSheet
      title={label}
      target={record}
      name={sheetName}
      callable={action === "add_order" ? "addOrder" : "recordOrder"}
      form={form}
      pinnedField={replacedOrder ? undefined : "orderDate"}
      refusalFields={{ "order-id-taken": "marketplaceOrderId" }}
      unavailableReason={useUnavailableReason(record, action)}
      intent={getIntent}
      confirm="Save order"
      success={replacedOrder ? "Order corrected" : "Order recorded"}
      onClose={onClose}
    >
      <TextField
        label={fieldLabels.marketplaceOrderId}
        autoCapitalize="characters"
        autoCorrect={false}
        {...bind("marketplaceOrderId", normalizeOrderId)}
      />
      <DateField label={fieldLabels.orderDate} {...bind("orderDate")} />
      <VStack gap="xs">
        <TextField
          label={fieldLabels.sellerName}
          limit={lengths.name.max}
          autoCapitalize="words"
          {...bind("sellerName")}
        />
        {!replacedOrder && <RecentSellers {...bind("sellerName")} />}
      </VStack>
      <DateField
        label={fieldLabels.expectedDeliveryDate}
        earliest={values.orderDate}
        {...bind("expectedDeliveryDate")}
      />
      <SuggestedAmountField
        label={fieldLabels.actualAmountPaise}
        hint={getAmountHint(record, replacedOrder)}
        suggestion={
          action === "record_order" ? { label: "Same as approved", paise: record.approvedTotalPaise ?? 0 } : null
        }
        {...bind("actualAmountPaise")}
      />
      <TextField
        label={`${fieldLabels.invoiceRef} (optional)`}
        limit={lengths.invoiceRef.max}
        autoCorrect={false}
        {...bind("invoiceRef")}
      />
      {noteCause && noteCause !== "correction" && <Callout icon="flag" message={orderNoteHelp[noteCause]} />}
      <TextField
        label={noteCause || replacedOrder ? "Note" : "Note (optional)"}
        placeholder={replacedOrder ? "What is being corrected, and why?" : undefined}
        multiline
        limit={lengths.note.max}
        {...bind("note")}
      />
    </CommandSheet>
  );
}

export function RecordOrderSheet({ record, ...props }: SheetProps) {
  return record.kind === "pr" && <OrderFormSheet {...props} record={record} action="record_order" />;
}

export function AddOrderSheet({ record, ...props }: SheetProps) {
  return record.kind === "pr" && <OrderFormSheet {...props} record={record} action="add_order" />;
}

export function CorrectOrderSheet({ order, orderIndex, ...props }: OrderSheetProps) {
  const sheetName = getOrderSheetName("correct_order", orderIndex);
  return <OrderFormSheet {...props} action="correct_order" sheetName={sheetName} replacedOrder={order} />;
}

const invoiceSchema = z.object({ invoiceRef: requiredText(lengths.invoiceRef, "Enter the invoice reference") });

export function AddInvoiceSheet({ record, order, orderIndex, label, onClose }: OrderSheetProps) {
  const form = useValidatedForm({ invoiceRef: "" }, invoiceSchema);
  const replacesOrderId = order.marketplaceOrderId;
  const unavailableReason = useUnavailableReason(record, "correct_order");
  return (
    <CommandSheet
      title={label}
      target={record}
      name={getOrderSheetName("add_invoice", orderIndex)}
      callable="recordOrder"
      form={form}
      unavailableReason={order.invoiceRef ? `This order now has invoice ${order.invoiceRef}.` : unavailableReason}
      intent={() =>
        form.whenValid((fields) => ({ name: "recordOrder", order: { ...order, ...fields }, replacesOrderId }))
      }
      confirm="Save"
      success="Invoice reference added"
      onClose={onClose}
    >
      <Txt as="detail">
        For order {order.marketplaceOrderId} from {order.sellerName}.
      </Txt>
      <TextField
        label={fieldLabels.invoiceRef}
        limit={lengths.invoiceRef.max}
        autoCorrect={false}
        {...form.bind("invoiceRef")}
      />
    </CommandSheet>
  );
}
