import * as z from "zod";
import { lengths, MAX_LINES } from "../limits";
import type { Line } from "../model";
import { actualAmountPaise, quantity, refundPaise, unitEstimatePaise } from "./numbers";
import { day, id, link, optionalText, orderId, orNull, requiredText, textOrNull } from "./text";

const lineDraft = z.object({
  id: id(),
  description: optionalText(lengths.description),
  itemUrl: link,
  quantity: orNull(quantity),
  unitEstimatePaise: orNull(unitEstimatePaise),
});

/** Lets a refinement run beside the errors of single fields, instead of only after they are corrected. */
const isObjectPayload = ({ value }: { value: unknown }) => typeof value === "object" && value !== null;

const lineComplete = lineDraft
  .extend({ quantity, unitEstimatePaise })
  .refine((line) => line.description !== "" || line.itemUrl !== null, {
    path: ["description"],
    error: "Enter a description or a link",
    when: isObjectPayload,
  });

/** The count is checked first, so that a huge list is refused without reading it. */
const createLinesSchema = (line: z.ZodType<Line>, minCount: number) =>
  z
    .array(z.unknown(), "Add at least one line")
    .min(minCount, "Add at least one line")
    .max(MAX_LINES, `A request holds at most ${MAX_LINES} lines`)
    .pipe(
      z
        .array(line)
        .refine((all) => new Set(all.map((each) => each.id)).size === all.length, "Each line needs its own ID"),
    );

const createOptionalLinesSchema = (line: z.ZodType<Line>) =>
  createLinesSchema(line, 0)
    .nullish()
    .transform((lines) => lines ?? []);

export const nfaDraft = z.object({
  title: requiredText(lengths.title, "Enter a title"),
  justification: optionalText(lengths.justification),
  requirementDetails: optionalText(lengths.requirementDetails),
  budgetRef: optionalText(lengths.budgetRef),
  departmentId: orNull(id()),
  costCentreId: orNull(id()),
  lines: createOptionalLinesSchema(lineDraft),
});

export const nfaComplete = nfaDraft
  .extend({
    justification: requiredText(lengths.justification, "Say why this is needed"),
    budgetRef: requiredText(lengths.budgetRef, "Enter the budget reference"),
    departmentId: id("Choose a department"),
    costCentreId: id("Choose a cost centre"),
    lines: createOptionalLinesSchema(lineComplete),
  })
  .refine(({ requirementDetails, lines }) => requirementDetails !== "" || (Array.isArray(lines) && lines.length > 0), {
    path: ["requirementDetails"],
    error: "Say what is needed",
    when: isObjectPayload,
  });

export const requestDraft = z.object({
  nfaId: id(),
  lines: createOptionalLinesSchema(lineDraft),
  deliveryLocationId: orNull(id()),
});

export const requestComplete = requestDraft.extend({
  lines: createLinesSchema(lineComplete, 1),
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

export const refundDetails = z.object({
  marketplaceOrderId: orderId,
  amountPaise: refundPaise,
  refundDate: day("Choose the refund date"),
});

export type NfaFields = z.output<typeof nfaDraft>;
export type RequestFields = z.output<typeof requestDraft>;
