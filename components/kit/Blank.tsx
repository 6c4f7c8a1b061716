import type { PropsWithChildren } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { Words } from "../../domain/refusals";
import { palette, space } from "../../lib/tokens";
import type { GlyphName } from "./Glyph";
import { GlyphDisc } from "./GlyphDisc";
import { Down } from "./layout";
import { Txt } from "./Txt";

/** Stands where content would be, and says why there is none. Its children are the way on. */
export function Blank({ glyph, message, help, children }: PropsWithChildren<Words & { glyph: GlyphName }>) {
  return (
    <Down gap="m" style={styles.blank}>
      <GlyphDisc glyph={glyph} size={52} />
      <Down gap="xs">
        <Txt as="heading" centred>
          {message}
        </Txt>
        {help ? (
          <Txt color={palette.second} centred>
            {help}
          </Txt>
        ) : null}
      </Down>
      {children}
    </Down>
  );
}

export function Spinner() {
  return <ActivityIndicator accessible accessibilityLabel="Loading" color={palette.hint} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  blank: { alignItems: "center", paddingVertical: space.xxl, paddingHorizontal: space.l },
  spinner: { padding: space.xl },
});
