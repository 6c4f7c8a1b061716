import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, NativeModules, Platform, type AppStateStatus } from "react-native";
import { registeredTasks } from "./backgroundTasks";
import { resetNotifications } from "./notifications";

const APP_STATE_EVENT = "test.appStateChange";

// With `isInternetReachable` set by the native side, NetInfo never sends a reachability request.
const createNetworkState = (isConnected: boolean) => ({
  type: isConnected ? "wifi" : "none",
  isConnected,
  isInternetReachable: isConnected,
});

/** Changes the connection without an event, as happens while iOS has suspended the app. */
export function setConnectedWithoutEvent(isConnected: boolean) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(createNetworkState(isConnected));
}

export function setConnected(isConnected: boolean) {
  setConnectedWithoutEvent(isConnected);
  act(() => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", createNetworkState(isConnected)));
}

export function setAppState(state: AppStateStatus) {
  act(() => DeviceEventEmitter.emit(APP_STATE_EVENT, state));
}

export function showKeyboard(height: number) {
  const eventNames = Platform.OS === "ios" ? ["keyboardWillShow", "keyboardDidShow"] : ["keyboardDidShow"];
  act(() => eventNames.forEach((name) => DeviceEventEmitter.emit(name, { endCoordinates: { height } })));
}

/** Returns to a connected phone with empty storage, no background task and no notifications. */
export async function resetDevice() {
  await AsyncStorage.clear();
  registeredTasks.clear();
  resetNotifications();
  setConnected(true);
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => DeviceEventEmitter.addListener(APP_STATE_EVENT, listener));
}
