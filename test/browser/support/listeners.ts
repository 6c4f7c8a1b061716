import type { BrowserContext } from "@playwright/test";
import { createListenerTracker } from "../../support/firestoreListeners";

/** Returns the function that removes the context's listeners from the emulator. Call it after closing the context. */
export async function trackFirestoreListeners(context: BrowserContext) {
  const { recordRequest, removeListeners } = createListenerTracker();
  context.on("request", (request) => recordRequest(request.url(), request.postData()));
  // Firestore terminates a channel with a beacon.
  await context.addInitScript("navigator.sendBeacon = () => true");
  return removeListeners;
}
