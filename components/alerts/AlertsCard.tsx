import { Platform, Switch } from "react-native";
import { useAlerts } from "../../lib/alerts/useAlerts";
import { palette } from "../../lib/tokens";
import { ActionButton } from "../kit/ActionButton";
import { Callout } from "../kit/Callout";
import { Card, HStack } from "../kit/layout";
import { Txt } from "../kit/Txt";

const CHECK_FREQUENCY = Platform.select({
  ios: "an iPhone can leave hours between checks",
  default: "about every 15 minutes at best",
});

export function AlertsCard() {
  const alerts = useAlerts();
  if (!alerts) return null;
  return (
    <Card gap="s">
      <HStack>
        <Txt as="lead" fill>
          Alerts
        </Txt>
        <Switch
          accessibilityLabel="Alerts"
          value={alerts.isOn}
          onValueChange={(isOn) => (isOn ? alerts.turnOn() : alerts.turnOff())}
          trackColor={{ true: palette.action, false: palette.hint }}
          thumbColor={palette.card}
        />
      </HStack>
      <Txt as="detail">
        Tells you what needs you or answers you, and reminds you at 10:00 IST, Monday to Friday, while something waits.
      </Txt>
      <Txt as="fine">Alerts are not instant. Your phone decides when Mohar checks: {CHECK_FREQUENCY}.</Txt>
      {alerts.isBlocked && (
        <Callout icon="bell-off" message="Notifications are off for Mohar" help="Allow them in your phone's settings.">
          <ActionButton small label="Open settings" onPress={alerts.turnOn} />
        </Callout>
      )}
    </Card>
  );
}
