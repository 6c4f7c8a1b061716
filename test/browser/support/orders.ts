import type { Page } from "@playwright/test";
import { getSheet, tapButton } from "./ui";

export const getOrdersCard = (page: Page) => page.getByRole("region", { name: /^(Order|\d+ orders)$/ });

export const getOrderRows = (page: Page) => getOrdersCard(page).getByTestId("order-row");

/** Opens the menu of a request's only order, and selects `label` in it. */
export async function selectOrderAction(page: Page, label: string) {
  await tapButton(page, /^More for order/);
  await tapButton(getSheet(page), label);
}
