import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence, type Dependencies } from "firebase/auth";
import type { FirestoreSettings } from "firebase/firestore";

export const authOptions: Dependencies = { persistence: getReactNativePersistence(AsyncStorage) };

// Firestore's streamed responses can stall in React Native's networking.
export const firestoreOptions: FirestoreSettings = { experimentalForceLongPolling: true };
