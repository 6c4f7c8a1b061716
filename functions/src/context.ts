import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { Instant } from "../../domain/model";

/** All that a handler knows of the world. One `now` serves the whole call. */
export interface Context {
  db: Firestore;
  auth: Auth;
  now: Instant;
}

/** `data` is whatever the caller sent. */
export type Handler<Answer> = (context: Context, callerId: string, data: unknown) => Promise<Answer>;
