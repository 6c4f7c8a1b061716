import * as z from "zod";
import { shelf } from "./shelf";

/** What the user last picked in a form's field, by the field's name. */
export const lastChoicesOf = (userId: string) => shelf(`mohar/choice/${userId}/`, z.string().nullable());
