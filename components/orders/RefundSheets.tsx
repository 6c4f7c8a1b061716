import { formatDay, getDay } from "../../domain/days";
import { lengths } from "../../domain/limits";
import type { Refund } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { getRefundablePaise } from "../../domain/orders";
import { createRefundSchema, getRefundValues } from "../../lib/forms/orderForm";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { useNow } from "../../lib/useNow";
import { NoteSheet, type SheetProps } from "../actions/NoteSheet";
import { useUnavailableReason } from "../actions/useUnavailableReason";
import { CommandSheet } from "../kit/CommandSheet";
import { DateField } from "../kit/DateField";
import { TextField } from "../kit/TextField";
import { Txt } from "../kit/Txt";
import { getOrderSheetName, type OrderSheetProps } from "./orderSheetProps";
import { SuggestedAmountField } from "./SuggestedAmountField";

export function RecordRefundSheet({ record, order, orderIndex, label, onClose }: OrderSheetProps) {
  const today = getDay(useNow());
  const form = useValidatedForm(getRefundValues(today), createRefundSchema(record, order, today));
  const refundablePaise = getRefundablePaise(record, order);
  return (
    <CommandSheet
      title={label}
      target={record}
      name={getOrderSheetName("record_refund", orderIndex)}
      callable="recordRefund"
      form={form}
      pinnedField="refundDate"
      unavailableReason={useUnavailableReason(record, "record_refund")}
      intent={(attemptId) => form.whenValid((refund) => ({ name: "recordRefund", refundId: attemptId, ...refund }))}
      confirm="Save refund"
      success="Refund recorded"
      onClose={onClose}
    >
      <Txt as="detail">
        For order {order.marketplaceOrderId} from {order.sellerName}. It reduces spend on the refund date.
      </Txt>
      <SuggestedAmountField
        label="Amount refunded"
        hint={`Up to ${formatRupees(refundablePaise)}.`}
        suggestion={{ label: "All of it", paise: refundablePaise }}
        {...form.bind("amountPaise")}
      />
      <DateField label="Refund date" earliest={order.orderDate} {...form.bind("refundDate")} />
      <TextField
        label="Note"
        placeholder="What was refunded, and why?"
        multiline
        limit={lengths.note.max}
        {...form.bind("note")}
      />
    </CommandSheet>
  );
}

export function RemoveRefundSheet({ record, refund, onClose }: SheetProps & { refund: Refund }) {
  const { refundId, amountPaise, refundDate } = refund;
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="remove_refund"
      callable="removeRefund"
      name={`remove_refund_${refundId}`}
      title="Remove this refund?"
      intro={`The ${formatRupees(amountPaise)} refunded on ${formatDay(refundDate)} counts as spend again. The timeline keeps both steps.`}
      label="Note"
      reasons={["Recorded twice", "Wrong amount", "Wrong order", "Never received"]}
      intent={(note) => ({ name: "removeRefund", refundId, note })}
      confirm="Remove refund"
      variant="destructiveSolid"
      success="Refund removed"
    />
  );
}
