import { getPermission } from "./notifications";
import { loadPreference, type AlertPreference } from "./storage";

export interface AlertStatus {
  /** The system permits notifications, and the user has not switched alerts off. */
  isOn: boolean;
  /** The system no longer shows its prompt, so only its settings can grant the permission. */
  isBlocked: boolean;
  preference: AlertPreference | null;
}

export async function loadAlertStatus(): Promise<AlertStatus> {
  const [{ granted, canAskAgain }, preference] = await Promise.all([getPermission(), loadPreference()]);
  return { isOn: granted && preference !== "off", isBlocked: !granted && !canAskAgain, preference };
}
