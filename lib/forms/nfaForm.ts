import * as z from "zod";
import { nfaComplete, nfaDraft, type NfaFields } from "../../domain/schemas/records";
import { suggestTitle } from "../../domain/words/suggestedTitle";
import type { Intent } from "../commands/intent";
import type { FormRules } from "./formRules";
import { readLineNumbers, toTypedLine, typedLineSchema, type TypedLine } from "./typedLines";

const typedNfaSchema = z.object({
  title: z.string(),
  lines: z.array(typedLineSchema),
  justification: z.string(),
  requirementDetails: z.string(),
  budgetRef: z.string(),
  departmentId: z.string().nullable(),
  costCentreId: z.string().nullable(),
});

export type TypedNfa = z.output<typeof typedNfaSchema>;

export const createBlankNfa = (departmentId: string | null): TypedNfa => ({
  title: "",
  lines: [],
  justification: "",
  requirementDetails: "",
  budgetRef: "",
  departmentId,
  costCentreId: null,
});

/** The title follows the items until the requester types one. */
export function setNfaLines(values: TypedNfa, lines: TypedLine[]): TypedNfa {
  const hasOwnTitle = values.title !== "" && values.title !== suggestTitle(values.lines);
  return { ...values, lines, title: hasOwnTitle ? values.title : suggestTitle(lines) };
}

export const nfaForm: FormRules<"nfa", TypedNfa, NfaFields> = {
  kind: "nfa",
  typed: typedNfaSchema,
  draft: z.preprocess(readLineNumbers, nfaDraft),
  complete: z.preprocess(readLineNumbers, nfaComplete),
  getValues: (nfa) => typedNfaSchema.parse({ ...nfa, lines: nfa.lines.map(toTypedLine) }),
  intent: (step, fields) => ({ name: `${step}Nfa`, fields }) as Intent,
};
