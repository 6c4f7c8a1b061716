import * as z from "zod";
import { ROLES, type User } from "../../domain/model";
import { createJsonStore } from "../storage/jsonStore";

const essentials = z.object({
  id: z.string(),
  displayName: z.string(),
  roles: z.array(z.enum(ROLES)),
  headedDepartmentIds: z.array(z.string()),
});

const stored = createJsonStore(
  "mohar/viewer",
  z.custom<User>((value) => essentials.safeParse(value).success),
);

/**
 * A copy of the user's document, so that Home paints before Firebase has asked its server who is signed in.
 * It is no credential: it opens only the copies on this phone, and only until Firebase answers.
 */
export const lastViewer = {
  get: () => stored.get(""),
  put: (user: User) => stored.put("", user).catch(stored.clear),
  forget: stored.clear,
};
