import * as z from "zod";
import { ROLES, type User } from "../../domain/model";
import { createJsonStore } from "../storage/jsonStore";

const requiredFieldsSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  roles: z.array(z.enum(ROLES)),
  headedDepartmentIds: z.array(z.string()),
});

const store = createJsonStore(
  "mohar/viewer",
  z.custom<User>((value) => requiredFieldsSchema.safeParse(value).success),
);

/**
 * A copy of the user's document, so that Home paints before Firebase has asked its server who is signed in.
 * It is no credential: it opens only the copies on this phone, and only until Firebase answers.
 */
export const lastViewer = {
  get: () => store.get(""),
  put: (user: User) => store.put("", user).catch(store.clear),
  clear: store.clear,
};
