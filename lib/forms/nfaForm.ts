import * as z from "zod";
import { nfaComplete, nfaDraft, type NfaFields } from "../../domain/schemas/records";
import type { Intent } from "../commands/intent";
import type { FormRules } from "./formRules";

const typed = z.object({
  title: z.string(),
  justification: z.string(),
  requirementDetails: z.string(),
  budgetRef: z.string(),
  departmentId: z.string().nullable(),
  costCentreId: z.string().nullable(),
  lines: nfaDraft.shape.lines,
});

export const blankNfa = (departmentId: string | null): NfaFields => ({
  title: "",
  justification: "",
  requirementDetails: "",
  budgetRef: "",
  departmentId,
  costCentreId: null,
  lines: [],
});

export const nfaForm: FormRules<"nfa", NfaFields, NfaFields> = {
  kind: "nfa",
  typed,
  draft: nfaDraft,
  complete: nfaComplete,
  valuesOf: (nfa) => typed.parse(nfa),
  intent: (step, fields) => ({ name: `${step}Nfa`, fields }) as Intent,
  remembered: ({ departmentId, costCentreId }) => ({
    name: `costCentre/${departmentId}`,
    field: "costCentreId",
    id: costCentreId,
  }),
};
