import * as z from "zod";
import { KINDS } from "../../domain/model";

/** The stored input of an NFA form or a request form. */
export const formInputSchema = z.object({
  kind: z.enum(KINDS),
  /** The route that started the form. */
  originPath: z.string(),
  /** The route that reopens this input. */
  path: z.string(),
  title: z.string(),
  /** The record that it will create or change, and the version that the input is based on. */
  id: z.string(),
  version: z.number(),
  values: z.unknown(),
});
export type FormInput = z.output<typeof formInputSchema>;

const fieldValues = z.record(z.string(), z.unknown());

/** The stored input of a sheet. Its edits are the differences between `initialValues` and `values`. */
export const sheetInputSchema = z.object({ attemptId: z.string(), initialValues: fieldValues, values: fieldValues });
export type SheetInput = z.output<typeof sheetInputSchema>;

/** The route of one form for a new record. Any number of them can share an `originPath`. */
export const getNewFormPath = (originPath: string, recordId: string) =>
  `${originPath}${originPath.includes("?") ? "&" : "?"}unsent=${recordId}`;

export const getFormKey = (path: string) => `form${path}`;

export const getSheetKey = (targetId: string, sheetName: string) => `sheet/${targetId}/${sheetName}`;
