import * as z from "zod";
import { lengths, MAX_LINES } from "../limits";
import type { Line } from "../model";
import { actualAmountPaise, quantity, unitEstimatePaise } from "./numbers";
import { day, id, link, optionalText, orderId, orNull, requiredText, textOrNull } from "./text";

export const nfaDraft = z.object({
  title: requiredText(lengths.title, "Enter a title"),
  justification: optionalText(lengths.justification),
  requirementDetails: optionalText(lengths.requirementDetails),
  budgetRef: optionalText(lengths.budgetRef),
  departmentId: orNull(id()),
  costCentreId: orNull(id()),
});

export const nfaComplete = nfaDraft.extend({
  justification: requiredText(lengths.justification, "Say why this is needed"),
  requirementDetails: requiredText(lengths.requirementDetails, "Say what is needed"),
  budgetRef: requiredText(lengths.budgetRef, "Enter the budget reference"),
  departmentId: id("Choose a department"),
  costCentreId: id("Choose a cost centre"),
});

const lineDraft = z.object({
  id: id(),
  description: optionalText(lengths.description),
  itemUrl: link,
  quantity: orNull(quantity),
  unitEstimatePaise: orNull(unitEstimatePaise),
});

const lineComplete = lineDraft
  .extend({ quantity, unitEstimatePaise })
  .refine((line) => line.description !== "" || line.itemUrl !== null, {
    path: ["description"],
    error: "Enter a description or a link",
    // Shown together with the line's other errors, not only once they are mended.
    when: ({ value }) => typeof value === "object" && value !== null,
  });

/** The count is checked first, so that a huge list is refused without reading it. */
const lines = (line: z.ZodType<Line>, least: number) =>
  z
    .array(z.unknown(), "Add at least one line")
    .min(least, "Add at least one line")
    .max(MAX_LINES, `A request holds at most ${MAX_LINES} lines`)
    .pipe(
      z
        .array(line)
        .refine((all) => new Set(all.map((each) => each.id)).size === all.length, "Each line needs its own ID"),
    );

export const requestDraft = z.object({
  nfaId: id(),
  lines: lines(lineDraft, 0)
    .nullish()
    .transform((all) => all ?? []),
  deliveryLocationId: orNull(id()),
});

export const requestComplete = requestDraft.extend({
  lines: lines(lineComplete, 1),
  deliveryLocationId: id("Choose a delivery location"),
});

export const orderDetails = z
  .object({
    marketplaceOrderId: orderId,
    orderDate: day("Choose the order date"),
    sellerName: requiredText(lengths.name, "Enter the seller's name"),
    expectedDeliveryDate: day("Choose the expected delivery date"),
    invoiceRef: textOrNull(lengths.invoiceRef),
    actualAmountPaise,
  })
  .refine((order) => order.expectedDeliveryDate >= order.orderDate, {
    path: ["expectedDeliveryDate"],
    error: "Choose a date on or after the order date",
  });

export type NfaFields = z.output<typeof nfaDraft>;
export type RequestFields = z.output<typeof requestDraft>;
