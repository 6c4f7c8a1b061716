import * as z from "zod";
import type { PurchaseRequest } from "../../domain/model";
import { requestComplete, requestDraft, type RequestFields } from "../../domain/schemas/records";
import { isLive } from "../../domain/workflow";
import type { Intent } from "../commands/intent";
import type { FormRules } from "./formRules";
import { createBlankLine, readLineNumbers, toTypedLine, typedLineSchema } from "./typedLines";

const typedRequestSchema = z.object({
  nfaId: z.string(),
  lines: z.array(typedLineSchema),
  deliveryLocationId: z.string().nullable(),
});

export type TypedRequest = z.output<typeof typedRequestSchema>;

export const toTypedRequest = ({ nfaId, lines, deliveryLocationId }: RequestFields): TypedRequest => ({
  nfaId,
  lines: lines.length > 0 ? lines.map(toTypedLine) : [createBlankLine()],
  deliveryLocationId,
});

/** Whether some lines of `request` are being bought and the others were declined. */
export const isPartlyApproved = (request: PurchaseRequest) =>
  isLive(request.status) && request.declinedLineIds.length > 0;

function getCopyValues(request: PurchaseRequest): TypedRequest {
  const declinedLines = request.lines.filter(({ id }) => request.declinedLineIds.includes(id));
  return toTypedRequest(isPartlyApproved(request) ? { ...request, lines: declinedLines } : request);
}

export const requestForm: FormRules<"pr", TypedRequest, RequestFields> = {
  kind: "pr",
  typed: typedRequestSchema,
  draft: z.preprocess(readLineNumbers, requestDraft),
  complete: z.preprocess(readLineNumbers, requestComplete),
  getValues: toTypedRequest,
  getCopyValues,
  intent: (step, fields) => ({ name: `${step}Request`, fields }) as Intent,
};
