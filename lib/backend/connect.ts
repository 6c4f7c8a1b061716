import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { initializeFirestore } from "firebase/firestore";
import { getFirestore as getFirestoreLite } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";
import { REGION } from "../../domain/region";
import { authOptions, firestoreOptions } from "./platformOptions";
import type { Services } from "./services";
import type { FirebaseSettings } from "./settings";

export function connect(settings: FirebaseSettings): Services {
  const app = initializeApp(settings);
  return {
    auth: initializeAuth(app, authOptions),
    db: getFirestoreLite(app),
    liveDb: initializeFirestore(app, firestoreOptions),
    functions: getFunctions(app, REGION),
  };
}
