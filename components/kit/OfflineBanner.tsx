import { StyleSheet } from "react-native";
import { useSpoken } from "../../lib/announce";
import { useOnline } from "../../lib/device/useOnline";
import { palette, space } from "../../lib/tokens";
import { Glyph } from "./Glyph";
import { Across } from "./layout";
import { Txt } from "./Txt";

const MESSAGE = "You are offline. Connect to continue";

/** `stalled` shows it although the phone believes that it is connected. */
export function OfflineBanner({ stalled }: { stalled?: boolean }) {
  const isVisible = !useOnline() || stalled;
  useSpoken(isVisible ? MESSAGE : undefined);
  if (!isVisible) return null;
  return (
    <Across role="alert" style={styles.banner}>
      <Glyph name="wifi-off" size={14} color={palette.onDark} />
      <Txt as="detail" color={palette.onDark}>
        {MESSAGE}
      </Txt>
    </Across>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: palette.ink, justifyContent: "center", paddingVertical: 6, paddingHorizontal: space.l },
});
