import type { Page } from "@playwright/test";
import { getDay, addDays } from "../../../domain/days";
import { fillFields, getSheet, selectOption } from "./ui";

export const NFA_TITLE = "Desk kit for new joiners";

export async function fillNfaForm(page: Page, costCentreCode: string) {
  await fillFields(page, {
    Title: NFA_TITLE,
    Justification: "Three engineers join on 18 January.",
    "Requirement details": "Cables and one keyboard",
    "Budget reference": "OPEX/26-27/ENG",
  });
  await selectOption(page, "Cost centre", costCentreCode);
}

export const getLine = (page: Page, lineNumber: number) =>
  page.getByRole("group", { name: `Line ${lineNumber}`, exact: true });

export function fillLine(page: Page, lineNumber: number, [description, quantity, unitEstimate]: string[]) {
  const values = { Description: description, Quantity: quantity, "Unit estimate (₹)": unitEstimate };
  return fillFields(getLine(page, lineNumber), values);
}

export function fillOrderSheet(page: Page, orderId: string, amount = "1,949.50") {
  return fillFields(getSheet(page), {
    "Marketplace order ID": orderId,
    "Seller name": "M/s. R&K (India)",
    "Expected delivery date": addDays(getDay(Date.now()), 3),
    "Actual amount paid (₹)": amount,
  });
}
