import type { AnyRecord } from "../../domain/model";
import { statusLabels } from "../../domain/words/labels";
import { getNextStatus } from "../../domain/workflow";
import { NoteSheet, type SheetProps } from "../actions/NoteSheet";
import { getOrderSheetName, type OrderSheetProps } from "./orderSheetProps";

export function CancelOrderSheet({ record, order, orderIndex, onClose }: OrderSheetProps) {
  const { marketplaceOrderId } = order;
  const isLastOrder = getNextStatus("cancel_order", record) === "with_buyer";
  const effect = `Order ${marketplaceOrderId} stays on record and no longer counts as spend.`;
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="cancel_order"
      callable="cancelOrder"
      name={getOrderSheetName("cancel_order", orderIndex)}
      title="Cancelled on the marketplace?"
      intro={isLastOrder ? `${effect} The request comes back to you to order again.` : effect}
      label="Note"
      reasons={["Cancelled by the seller", "Out of stock", "Ordered by mistake", "Lost on the way"]}
      intent={(note) => ({ name: "cancelOrder", marketplaceOrderId, note })}
      confirm="Mark order as cancelled"
      variant="destructiveSolid"
      success="Order marked as cancelled"
    />
  );
}

function describeUndo(record: AnyRecord): string {
  const status = getNextStatus("undo_status", record);
  if (status === "hod_approved") return `${record.number} goes back to Ready to order, for any buyer to take.`;
  return `${record.number} goes back from ${statusLabels[record.status]} to ${statusLabels[status]}.`;
}

export function UndoStatusSheet({ record, onClose }: SheetProps) {
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="undo_status"
      callable="undoStatus"
      title="Undo the last step?"
      intro={describeUndo(record)}
      label="Note"
      reasons={["Tapped by mistake", "Wrong request", "Marked too early"]}
      intent={(note) => ({ name: "undoStatus", note })}
      confirm="Undo last step"
      success="Last step undone"
    />
  );
}

export function ReportProblemSheet({ record, onClose }: SheetProps) {
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="report_problem"
      callable="reportProblem"
      title="What went wrong?"
      intro="It goes back to the buyer, and stays open until it is delivered again."
      label="Note"
      reasons={["Not received", "Damaged", "Wrong item", "Something missing"]}
      intent={(note) => ({ name: "reportProblem", note })}
      confirm="Report a problem"
      success="Problem reported"
    />
  );
}
