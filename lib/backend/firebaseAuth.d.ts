import type { Persistence, ReactNativeAsyncStorage } from "firebase/auth";

// Firebase's React Native build exports this, but the package publishes only the browser's types.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
