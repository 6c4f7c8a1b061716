import { StyleSheet } from "react-native";
import { useCanReachServer } from "../../lib/device/ReachabilityProvider";
import { OFFLINE_MESSAGE } from "../../lib/device/useOnline";
import { palette, space } from "../../lib/tokens";
import { Icon } from "./Icon";
import { HStack } from "./layout";
import { Txt } from "./Txt";

/** `stalled` shows it although the phone believes that it is connected. */
export function OfflineBanner({ stalled }: { stalled?: boolean }) {
  if (useCanReachServer() && !stalled) return null;
  return (
    <HStack role="alert" style={styles.banner}>
      <Icon name="wifi-off" size={14} color={palette.onDark} />
      <Txt as="detail" color={palette.onDark}>
        {OFFLINE_MESSAGE}
      </Txt>
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: palette.ink, justifyContent: "center", paddingVertical: 6, paddingHorizontal: space.l },
});
