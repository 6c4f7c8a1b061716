import { useIsFocused } from "expo-router";
import { createContext, use, useEffect } from "react";
import type { AnyRecord } from "../../domain/model";
import { useIsAppActive } from "../device/useIsAppActive";

export interface Alerts {
  isOn: boolean;
  /** Only the system's settings can grant the permission. */
  isBlocked: boolean;
  /** Whether to invite the user to turn alerts on. */
  isOffered: boolean;
  /** Sets `isOffered`, unless the user has already chosen. */
  offer: () => void;
  /** Shows the system's permission prompt if it is needed, or opens the system's settings if `isBlocked`. */
  turnOn: () => void;
  turnOff: () => void;
  markRecordSeen: (record: AnyRecord) => void;
}

export const AlertsContext = createContext<Alerts | null>(null);

/** Null in the web build, which has no alerts, and on a phone until the permission has been read. */
export const useAlerts = () => use(AlertsContext);

/** Prevents alerts about what the focused screen shows of `record`. */
export function useMarkRecordSeen(record: AnyRecord) {
  const markRecordSeen = useAlerts()?.markRecordSeen;
  const isFocused = useIsFocused();
  // In the background, a screen keeps its focus and can still receive changes.
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isFocused && isAppActive) markRecordSeen?.(record);
  }, [record, isFocused, isAppActive, markRecordSeen]);
}
