import { openSettings } from "expo-linking";
import { router } from "expo-router";
import { useEffect, useState, type PropsWithChildren } from "react";
import { hasAnyRole } from "../../domain/access";
import type { AnyRecord } from "../../domain/model";
import { announce } from "../announce";
import { useIsAppActive } from "../device/useIsAppActive";
import { useViewer } from "../session/viewer";
import { startAlerts, stopAlerts } from "./backgroundTask";
import { dismissNotification, publishWaitingCount, requestPermission, watchNotificationTaps } from "./notifications";
import { loadAlertStatus, type AlertStatus } from "./status";
import { loadPreference, pruneHandledSeqs, saveHandledSeq, savePreference, type AlertPreference } from "./storage";
import { AlertsContext, type Alerts } from "./useAlerts";
import { useWaitingCount } from "./useWaitingCount";

function markRecordSeen(record: AnyRecord) {
  void Promise.allSettled([saveHandledSeq(record), dismissNotification(record.id)]);
}

const announceSettingFailure = () => announce("Could not change alerts. Try again", "error");

/** Keeps the icon's badge and the reminders current while the app is open. */
function WaitingCountPublisher() {
  const waitingCount = useWaitingCount({ subscribed: true });
  useEffect(() => {
    if (waitingCount !== undefined) void publishWaitingCount(waitingCount);
  }, [waitingCount]);
  return null;
}

/** Runs alerts for the viewer. `children` must include the navigator, which opens what a tapped notification names. */
export function AlertsProvider({ children }: PropsWithChildren) {
  const viewer = useViewer();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<AlertStatus | null>(null);
  const isOn = status?.isOn;

  useEffect(() => watchNotificationTaps((path) => router.navigate(path)), []);
  useEffect(() => void Promise.allSettled([pruneHandledSeqs()]), []);

  // The permission can change in the system's settings while the app is in the background.
  useEffect(() => {
    if (isAppActive) void loadAlertStatus().then(setStatus);
  }, [isAppActive]);

  useEffect(() => {
    if (isOn !== undefined) void (isOn ? startAlerts() : stopAlerts());
  }, [isOn]);

  async function setPreference(preference: AlertPreference) {
    await savePreference(preference);
    setStatus(await loadAlertStatus());
  }

  async function offer() {
    if ((await loadPreference()) === null) await setPreference("offered");
  }

  async function turnOn() {
    await (status?.isBlocked ? openSettings() : requestPermission());
    await setPreference("on");
  }

  // Someone who only buys never submits or decides, so they get the offer from the start.
  const isOnlyBuyer = hasAnyRole(viewer, "buyer") && !hasAnyRole(viewer, "requester", "hod");
  const isOfferDue = status?.preference === "offered" || (status?.preference === null && isOnlyBuyer);
  const alerts: Alerts | null = status && {
    isOn: status.isOn,
    isBlocked: status.isBlocked,
    isOffered: isOfferDue && !status.isOn && !status.isBlocked,
    offer: () => void Promise.allSettled([offer()]),
    turnOn: () => void turnOn().catch(announceSettingFailure),
    turnOff: () => void setPreference("off").catch(announceSettingFailure),
    markRecordSeen,
  };

  return (
    <AlertsContext value={alerts}>
      {children}
      {isOn && <WaitingCountPublisher />}
    </AlertsContext>
  );
}
