import * as z from "zod";
import { createJsonStore } from "./jsonStore";

const sheetDraftSchema = z.object({
  format: z.literal(1),
  opId: z.string(),
  editedFields: z.record(z.string(), z.string().nullish()),
});

export type StoredSheetDraft = z.output<typeof sheetDraftSchema>;

/** What the user has typed in a record's sheets and has neither sent nor discarded. */
export const getSheetDraftStore = (userId: string) => createJsonStore(`mohar/sheet/${userId}/`, sheetDraftSchema);
