import * as z from "zod";
import { createJsonStore } from "./jsonStore";

/** What the user last picked in a form's field, by the field's name. */
export const lastChoicesOf = (userId: string) => createJsonStore(`mohar/choice/${userId}/`, z.string().nullable());
