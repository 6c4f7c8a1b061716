import { randomUUID } from "expo-crypto";
import * as z from "zod";
import type { Line } from "../../domain/model";
import { parsePrice, parseQuantity } from "../../domain/pasting/figures";
import type { PastedLine } from "../../domain/pasting/model";
import { readPaise, readQuantity } from "../../domain/schemas/numbers";
import { link } from "../../domain/schemas/text";
import { trimText } from "../../domain/text";
import { formatAmountInput } from "./amountText";

// The numbers are text here, under the names that they have on the server, so that each error has its input's path.
export const typedLineSchema = z.object({
  id: z.string(),
  description: z.string(),
  itemUrl: z.string(),
  quantity: z.string(),
  unitEstimatePaise: z.string(),
});

export type TypedLine = z.output<typeof typedLineSchema>;

/** In their order on screen. */
export const LINE_FIELDS = ["description", "itemUrl", "quantity", "unitEstimatePaise"] as const;
export type LineField = (typeof LINE_FIELDS)[number];

export const DEFAULT_QUANTITY = 1;

/** A pasted line gets a new ID. */
export const toTypedLine = (line: Line | PastedLine): TypedLine => ({
  id: "id" in line ? line.id : randomUUID(),
  description: line.description,
  itemUrl: line.itemUrl ?? "",
  quantity: String(line.quantity ?? ""),
  unitEstimatePaise: formatAmountInput(line.unitEstimatePaise),
});

export const createBlankLine = () =>
  toTypedLine({ description: "", itemUrl: null, quantity: DEFAULT_QUANTITY, unitEstimatePaise: null });

export const isBlankLine = (line: TypedLine) =>
  line.description + line.itemUrl + line.unitEstimatePaise === "" && line.quantity === String(DEFAULT_QUANTITY);

/** The valid part of `line`, for totals and summaries. An invalid link or number is null. */
export const parseTypedLine = (line: TypedLine): Line => ({
  id: line.id,
  description: trimText(line.description),
  itemUrl: link.safeParse(line.itemUrl).data ?? null,
  quantity: parseQuantity(line.quantity),
  unitEstimatePaise: parsePrice(line.unitEstimatePaise),
});

/** Converts a form's values to the input of its record's schema. */
export const readLineNumbers = (values: { lines: TypedLine[] }) => ({
  ...values,
  lines: values.lines.map((line) => ({
    ...line,
    quantity: readQuantity(line.quantity),
    unitEstimatePaise: readPaise(line.unitEstimatePaise),
  })),
});
