import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { Functions } from "firebase/functions";
import { requiredContext } from "../requiredContext";

export interface Services {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export const [ServicesContext, useServices] = requiredContext<Services>("Firebase services");
