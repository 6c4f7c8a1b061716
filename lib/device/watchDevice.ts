import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { disableNetwork, enableNetwork, type Firestore } from "firebase/firestore";
import { AppState, type AppStateStatus } from "react-native";

// Otherwise iOS tests the connection against an address of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reads the connection's present state, which also reaches `watchDevice` if the app was only suspended. */
export const checkConnection = async () => (await NetInfo.refresh()).isConnected !== false;

function handleAppStateChange(state: AppStateStatus) {
  focusManager.setFocused(state === "active");
  // A suspended app receives no connection events, so NetInfo's last state may be stale.
  if (state === "active") void NetInfo.refresh();
}

/** Tells react-query and Firestore what they cannot see on a phone: the connection, and a return to the app. */
export function watchDevice(liveDb: Firestore): () => void {
  // Toggling the network resets Firestore's reconnection backoff, which grows to one minute.
  const unsubscribeFirestore = onlineManager.subscribe(
    (online) => void (online ? enableNetwork(liveDb) : disableNetwork(liveDb)),
  );
  // Subscribed second: NetInfo calls a new listener synchronously when it already has a state.
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener("change", handleAppStateChange);
  return () => {
    unsubscribeFirestore();
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
