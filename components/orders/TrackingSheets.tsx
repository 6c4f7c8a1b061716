import { NoteSheet, type SheetProps } from "../actions/NoteSheet";

export function TakeOverSheet({ record, onClose }: SheetProps) {
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="take_over"
      callable="assignBuyer"
      title={`Take over ${record.number}?`}
      intro="You become its buyer. Say why, for the present buyer and for the audit."
      label="Note"
      intent={(note) => ({ name: "assignBuyer", note })}
      confirm="Take over"
      success="Assigned to you"
    />
  );
}

export function ConfirmDeliverySheet({ record, onClose }: SheetProps) {
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="confirm_delivery"
      callable="confirmDelivery"
      title="Has it all arrived?"
      intro="Your confirmation is the proof of delivery. If something is missing or damaged, report a problem instead."
      label="Note"
      intent={(note) => ({ name: "confirmDelivery", note })}
      confirm="Confirm delivery"
      success="Delivery confirmed"
    />
  );
}
