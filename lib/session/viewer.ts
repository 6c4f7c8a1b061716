import type { User } from "../../domain/model";
import { requiredContext } from "../requiredContext";

/** The signed-in user, with the roles that both their document and their token hold. */
export const [ViewerContext, useViewer] = requiredContext<User>("viewer");
