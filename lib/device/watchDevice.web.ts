import { onlineManager } from "@tanstack/react-query";

/** In a browser react-query and Firestore follow the connection themselves, but react-query starts as online. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
}
