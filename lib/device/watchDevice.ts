import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { disableNetwork, enableNetwork, type Firestore } from "firebase/firestore";
import { AppState } from "react-native";

// Otherwise iOS tests the connection against an address of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells react-query and Firestore what they cannot see on a phone: the connection, and a return to the app. */
export function watchDevice(db: Firestore): () => void {
  const stopConnection = NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  // Left alone, Firestore waits up to a minute before it tries a returned connection.
  const stopFirestore = onlineManager.subscribe((online) => void (online ? enableNetwork(db) : disableNetwork(db)));
  const focus = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  return () => {
    stopConnection();
    stopFirestore();
    focus.remove();
  };
}
