import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { SignIn } from "../../domain/access";
import type { Instant } from "../../domain/model";

/** A handler's dependencies. */
export interface Context {
  db: Firestore;
  auth: Auth;
  getNow: () => Instant;
  /** Entries hold IDs and counts, never text that a user wrote. */
  logger: Pick<Console, "info" | "warn" | "error">;
  /** Absent where there is no ID token: in a scheduled job or an operator's script. */
  signIn?: SignIn;
}

/** `data` is whatever the caller sent. */
export type Handler<Result> = (context: Context, callerId: string, data: unknown) => Promise<Result>;
