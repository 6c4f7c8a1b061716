import { browserLocalPersistence, type Dependencies } from "firebase/auth";
import type { FirestoreSettings } from "firebase/firestore";

export const authOptions: Dependencies = { persistence: browserLocalPersistence };

export const firestoreOptions: FirestoreSettings = {};
