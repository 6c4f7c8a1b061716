import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (notify: () => void) => focusManager.subscribe(notify);

/** Whether the app is in the foreground. */
export const useIsAppActive = () => useSyncExternalStore(subscribe, () => focusManager.isFocused());
