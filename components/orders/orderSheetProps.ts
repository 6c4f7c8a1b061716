import type { Order, PurchaseRequest } from "../../domain/model";
import type { SheetProps } from "../actions/NoteSheet";

/** What a sheet on one of a request's orders is given. */
export interface OrderSheetProps extends SheetProps {
  record: PurchaseRequest;
  order: Order;
  /** The index in `record.orders`. Unlike the order's ID, no correction changes it. */
  orderIndex: number;
}

/** The name under which a sheet's input is stored. Each order has its own, and the first order's has no suffix. */
export const getOrderSheetName = (baseName: string, orderIndex: number) =>
  orderIndex === 0 ? baseName : `${baseName}_${orderIndex}`;
