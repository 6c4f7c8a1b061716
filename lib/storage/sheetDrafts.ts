import * as z from "zod";
import { shelf } from "./shelf";

const sheetDraftSchema = z.object({
  format: z.literal(1),
  editedFields: z.record(z.string(), z.string().nullish()),
});

/** What the user has typed in a record's sheets and has neither sent nor discarded. */
export const getSheetDraftStore = (userId: string) => shelf(`mohar/sheet/${userId}/`, sheetDraftSchema);
