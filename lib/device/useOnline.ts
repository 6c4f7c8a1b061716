import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

export const OFFLINE_MESSAGE = "You are offline. Connect to continue";

const subscribe = (notify: () => void) => onlineManager.subscribe(notify);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
