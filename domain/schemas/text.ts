import * as z from "zod";
import { lengths } from "../limits";
import { isHttpsLink, normalizeLink } from "../links";
import { hasSeveralOrderIds, normalizeOrderId } from "../orderIds";
import { refusals } from "../refusals";
import { groupDigits, countCodePoints, trimText, removeHiddenMarks } from "../text";
import { isValidNote, type NoteRequirement } from "../workflow";
import { toIssueOptions } from "./issues";

interface Length {
  min: number;
  max: number;
}

const LONE_SURROGATE = /\p{Cs}/u;

/** Text that may be left out. Callables turn `undefined` into null, so both mean empty. */
export const optionalText = ({ max }: Length) =>
  z
    .string("Must be text")
    .nullish()
    .transform((text) => trimText(text ?? ""))
    // The first test spares counting the code points of something huge.
    .refine((text) => text.length <= 2 * max && countCodePoints(text) <= max, {
      error: `Use at most ${groupDigits(max)} characters`,
      abort: true,
    })
    .refine((text) => !LONE_SURROGATE.test(text), "Remove the broken character from this text");

export const requiredText = (length: Length, emptyMessage: string) =>
  optionalText(length)
    .refine((text) => text !== "", emptyMessage)
    .refine((text) => text === "" || countCodePoints(text) >= length.min, `Use at least ${length.min} characters`);

export const textOrNull = (length: Length) => optionalText(length).transform((text) => text || null);

export const noteText = (need?: NoteRequirement) =>
  need ? textOrNull(lengths.note).refine(isValidNote, toIssueOptions(refusals[need])) : textOrNull(lengths.note);

export const commentText = requiredText(lengths.comment, "Write a comment");

// Firestore reserves IDs of the form __name__.
const DOCUMENT_ID = /^(?!__.*__$)[\w-]{1,64}$/;

export const isId = (text: unknown): text is string => typeof text === "string" && DOCUMENT_ID.test(text);

export const id = (error = "An ID is 1 to 64 letters, digits, - and _") => z.string(error).regex(DOCUMENT_ID, error);

export const orNull = <T extends z.ZodType>(schema: T) => schema.nullish().transform((value) => value ?? null);

export const day = (error = "Choose a date") =>
  z.iso.date({ error, abort: true }).regex(/^20/, "Choose a date from 2000 to 2099");

/** Rejects a date range whose `to` is before its `from`. */
export const dayRangeCheck = z.refine<{ from?: string; to?: string }>(({ from, to }) => !from || !to || from <= to, {
  path: ["to"],
  error: "Choose a date on or after the first",
});

export const link = optionalText(lengths.link)
  .refine((text) => text === "" || isHttpsLink(text), "Use a full link that begins with https://")
  .transform((text) => normalizeLink(text) || null);

const NAMED_ADDRESS = /^[^<>;]*<([^<>]+)>$/;

/** Also takes one address as mail programs copy it: "Asha Rao <asha@example.com>;". */
export const email = requiredText(lengths.email, "Enter the work e-mail")
  .transform((text) => removeHiddenMarks(text).replace(/[;,]$/, ""))
  .transform((text) => (NAMED_ADDRESS.exec(text)?.[1] ?? text).replace(/^mailto:/i, "").toLowerCase())
  .pipe(z.email("Enter an e-mail like name@company.com"));

const { min, max } = lengths.orderId;
const ORDER_ID = new RegExp(`^(?=.*[a-z0-9])[a-z0-9-]{${min},${max}}$`, "i");

export const orderId = z
  .string("Enter the order ID")
  .transform((text) => (text.length > lengths.link.max ? "" : normalizeOrderId(text)))
  .refine((text) => !hasSeveralOrderIds(text), {
    error: "Enter one order ID. Record the next with Add another order",
    abort: true,
  })
  .refine((text) => ORDER_ID.test(text), `Use ${min} to ${max} letters, numbers and dashes, like 408-1234567-1234567`);
