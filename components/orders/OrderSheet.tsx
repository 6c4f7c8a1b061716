import { useState } from "react";
import { getDay } from "../../domain/days";
import { lengths } from "../../domain/limits";
import type { PurchaseRequest } from "../../domain/model";
import { formatRupees, isOverEstimate } from "../../domain/money";
import { normalizeOrderId } from "../../domain/orderIds";
import { OVER_ESTIMATE_HELP, refusals } from "../../domain/refusals";
import { fieldLabels } from "../../domain/words/labels";
import { parseAmountInput } from "../../lib/forms/amountText";
import { orderForm, typeOrder } from "../../lib/forms/orderForm";
import { useEditForm } from "../../lib/forms/useEditForm";
import { useNow } from "../../lib/useNow";
import { AmountField } from "../kit/AmountField";
import { Callout } from "../kit/Callout";
import { CommandSheet } from "../kit/CommandSheet";
import { DateField } from "../kit/DateField";
import { TextField } from "../kit/TextField";
import { Txt } from "../kit/Txt";
import type { SheetProps } from "../actions/NoteSheet";
import { useUnavailableReason } from "../actions/useUnavailableReason";

function OrderEntries({ record, label, onClose }: SheetProps & { record: PurchaseRequest }) {
  const [correcting] = useState(record.order !== null);
  const action = correcting ? "correct_order" : "record_order";
  const isClosed = record.status === "closed";
  const unavailableReason = useUnavailableReason(record, action);
  const today = getDay(useNow());
  const form = useEditForm(typeOrder(record, today), orderForm(record, today));
  const { values, bind } = form;
  const over = isOverEstimate(parseAmountInput(values.actualAmountPaise) ?? 0, record.estimatedTotalPaise);

  const details = (
    <>
      <TextField
        label={fieldLabels.marketplaceOrderId}
        autoCapitalize="characters"
        autoCorrect={false}
        {...bind("marketplaceOrderId", normalizeOrderId)}
      />
      <DateField label={fieldLabels.orderDate} {...bind("orderDate")} />
      <TextField
        label={fieldLabels.sellerName}
        limit={lengths.name.max}
        autoCapitalize="words"
        {...bind("sellerName")}
      />
      <DateField
        label={fieldLabels.expectedDeliveryDate}
        earliest={values.orderDate}
        {...bind("expectedDeliveryDate")}
      />
      <AmountField
        label={fieldLabels.actualAmountPaise}
        hint={`Including GST and delivery. The estimate is ${formatRupees(record.estimatedTotalPaise)}.`}
        {...bind("actualAmountPaise")}
      />
      {over && <Callout icon="flag" message={OVER_ESTIMATE_HELP} />}
    </>
  );

  return (
    <CommandSheet
      title={label}
      target={record}
      unavailableReason={unavailableReason}
      intent={() => form.whenValid(({ note, ...order }) => ({ name: "recordOrder", order, note }))}
      name={action}
      callable="recordOrder"
      form={form}
      refusalFields={{ "order-id-taken": "marketplaceOrderId" }}
      confirm="Save order"
      success={correcting ? "Order corrected" : "Order recorded"}
      onClose={onClose}
    >
      {isClosed ? <Txt as="detail">{refusals["order-closed"].message}.</Txt> : details}
      <TextField
        label={`${fieldLabels.invoiceRef} (optional)`}
        limit={lengths.invoiceRef.max}
        autoCorrect={false}
        {...bind("invoiceRef")}
      />
      <TextField
        label={over || correcting ? "Note" : "Note (optional)"}
        placeholder={correcting ? "What is being corrected, and why?" : undefined}
        multiline
        limit={lengths.note.max}
        {...bind("note")}
      />
    </CommandSheet>
  );
}

/** Records an order, or corrects the one that is recorded. */
export function OrderSheet({ record, ...props }: SheetProps) {
  return record.kind === "pr" && <OrderEntries record={record} {...props} />;
}
