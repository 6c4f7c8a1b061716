import { randomUUID } from "expo-crypto";
import * as z from "zod";
import type { Line } from "../../domain/model";
import { getLineTotalPaise } from "../../domain/money";
import { readPaise, readQuantity, toNumberOrNull } from "../../domain/schemas/numbers";
import { requestComplete, requestDraft, type RequestFields } from "../../domain/schemas/records";
import type { Intent } from "../commands/intent";
import { formatAmountInput } from "./amountText";
import type { FormRules } from "./formRules";

// The numbers are text here, under the names that they have on the server, so that errors land on their inputs.
const typedLine = z.object({
  id: z.string(),
  description: z.string(),
  itemUrl: z.string(),
  quantity: z.string(),
  unitEstimatePaise: z.string(),
});
const typed = z.object({ nfaId: z.string(), lines: z.array(typedLine), deliveryLocationId: z.string().nullable() });

export type TypedLine = z.output<typeof typedLine>;
export type TypedRequest = z.output<typeof typed>;

const readLine = (line: TypedLine) => ({
  ...line,
  quantity: readQuantity(line.quantity),
  unitEstimatePaise: readPaise(line.unitEstimatePaise),
});

const readRequest = (values: TypedRequest) => ({ ...values, lines: values.lines.map(readLine) });

const typeLine = (line: Line): TypedLine => ({
  id: line.id,
  description: line.description,
  itemUrl: line.itemUrl ?? "",
  quantity: String(line.quantity ?? ""),
  unitEstimatePaise: formatAmountInput(line.unitEstimatePaise),
});

/** A number that is missing or refused counts as nothing, so a total is always a real amount. */
export const typedLinePaise = (line: TypedLine) =>
  getLineTotalPaise({
    quantity: toNumberOrNull(readQuantity(line.quantity)),
    unitEstimatePaise: toNumberOrNull(readPaise(line.unitEstimatePaise)),
  });

export const blankLine = (): TypedLine => ({
  id: randomUUID(),
  description: "",
  itemUrl: "",
  quantity: "1",
  unitEstimatePaise: "",
});

export const blankRequest = (nfaId: string): TypedRequest => ({
  nfaId,
  lines: [blankLine()],
  deliveryLocationId: null,
});

export const requestForm: FormRules<"pr", TypedRequest, RequestFields> = {
  kind: "pr",
  typed,
  draft: z.preprocess(readRequest, requestDraft),
  complete: z.preprocess(readRequest, requestComplete),
  valuesOf: ({ nfaId, lines, deliveryLocationId }) => ({
    nfaId,
    lines: lines.length > 0 ? lines.map(typeLine) : [blankLine()],
    deliveryLocationId,
  }),
  intent: (step, fields) => ({ name: `${step}Request`, fields }) as Intent,
  remembered: ({ deliveryLocationId }) => ({ name: "location", field: "deliveryLocationId", id: deliveryLocationId }),
};
