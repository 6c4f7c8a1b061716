import * as z from "zod";
import { createJsonStore } from "./jsonStore";

/**
 * By its form's route, the ID of a record that Raise again has sent and that the user has not been shown. The next
 * Raise again takes that ID, so it cannot create a second record unawares.
 */
export const getSentCopyStore = (userId: string) => createJsonStore(`mohar/sent/${userId}/`, z.string());
