import { StyleSheet } from "react-native";
import { useOnline } from "../../lib/device/useOnline";
import { palette, space } from "../../lib/tokens";
import { Glyph } from "./Glyph";
import { Across } from "./layout";
import { Txt } from "./Txt";

/** `stalled` shows it although the phone believes that it is connected. */
export function OfflineBanner({ stalled }: { stalled?: boolean }) {
  if (useOnline() && !stalled) return null;
  return (
    <Across role="alert" aria-live="polite" style={styles.banner}>
      <Glyph name="wifi-off" size={14} color={palette.onDark} />
      <Txt as="detail" color={palette.onDark}>
        You are offline. Connect to continue
      </Txt>
    </Across>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: palette.ink, justifyContent: "center", paddingVertical: 6, paddingHorizontal: space.l },
});
