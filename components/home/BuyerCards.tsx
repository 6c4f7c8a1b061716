import { OrderFilterChips } from "../lists/OrderFilterChips";
import { useViewPreview, ViewCard } from "./ViewCard";

export function BuyerCards() {
  const problemOrders = useViewPreview("problem-orders").data ?? [];
  const lateOrders = useViewPreview("late-orders").data ?? [];
  const ordersToClose = useViewPreview("orders-to-close").data ?? [];
  return (
    <>
      <ViewCard view="ready-to-order" needsAction />
      <ViewCard
        view="open-orders"
        filters={<OrderFilterChips />}
        priorityRecords={[...problemOrders, ...lateOrders, ...ordersToClose]}
      />
    </>
  );
}
