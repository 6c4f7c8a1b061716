import type * as z from "zod";
import type { Kind, RecordByKind } from "../../domain/model";
import type { Intent } from "../commands/intent";

export type FormStep = "create" | "edit" | "submit";

/** All that differs between the NFA form and the request form, short of their inputs. */
export interface FormRules<K extends Kind, Values, Fields> {
  kind: K;
  /** The values as typed, which is how the phone stores them. */
  typed: z.ZodType<Values>;
  draft: z.ZodType<Fields>;
  complete: z.ZodType<Fields>;
  getValues: (record: RecordByKind<K>) => Values;
  /** What "Raise again" starts from, if that is not the whole record. */
  getCopyValues?: (record: RecordByKind<K>) => Values;
  intent: (step: FormStep, fields: Fields) => Intent;
}
