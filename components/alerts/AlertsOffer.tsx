import { useAlerts } from "../../lib/alerts/useAlerts";
import { ActionButton } from "../kit/ActionButton";
import { Callout } from "../kit/Callout";

/** Gives the reason for the system's permission prompt. It is inline, so it never interrupts a form or the queue. */
export function AlertsOffer() {
  const alerts = useAlerts();
  if (!alerts?.isOffered) return null;
  return (
    <Callout
      tone="good"
      icon="bell"
      message="Know when it is your turn"
      help="Mohar can alert you when something needs you or is decided. Your phone decides when it checks, so alerts are not instant."
    >
      <ActionButton small variant="primary" label="Turn on alerts" onPress={alerts.turnOn} />
      <ActionButton small label="Not now" onPress={alerts.turnOff} />
    </Callout>
  );
}
