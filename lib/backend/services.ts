import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { Firestore as FirestoreLite } from "firebase/firestore/lite";
import type { Functions } from "firebase/functions";
import { requiredContext } from "../requiredContext";

export interface Services {
  auth: Auth;
  /** For one-off reads. */
  db: FirestoreLite;
  /** For listeners. */
  liveDb: Firestore;
  functions: Functions;
}

export const [ServicesContext, useServices] = requiredContext<Services>("Firebase services");
