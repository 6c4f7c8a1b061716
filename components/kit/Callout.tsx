import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import type { Words } from "../../domain/refusals";
import { useSpoken } from "../../lib/announce";
import { space, tones, type Tone } from "../../lib/tokens";
import { Glyph, type GlyphName } from "./Glyph";
import { Across, Down } from "./layout";
import { Txt } from "./Txt";

type Props = PropsWithChildren<Words & { tone?: Tone; glyph?: GlyphName; role?: "alert" }>;

/** Something that the reader should not miss. Its children are the buttons that answer it. */
export function Callout({ message, help, tone = "waiting", glyph = "info", role, children }: Props) {
  const { ink, ground } = tones[tone];
  return (
    <Across role={role} align="flex-start" style={[styles.callout, { backgroundColor: ground }]}>
      <Down style={styles.glyph}>
        <Glyph name={glyph} size={16} color={ink} />
      </Down>
      <Down fill>
        <Txt as="strong" color={ink}>
          {message}
        </Txt>
        {help ? (
          <Txt as="detail" color={ink}>
            {help}
          </Txt>
        ) : null}
        {children ? (
          <Across wrap style={styles.answers}>
            {children}
          </Across>
        ) : null}
      </Down>
    </Across>
  );
}

/** What went wrong, if anything did; screen readers say it at once. */
export function FailureCallout({ failure }: { failure: Words | null | undefined }) {
  useSpoken(failure?.message);
  return (
    failure && <Callout role="alert" tone="bad" glyph="alert-circle" message={failure.message} help={failure.help} />
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: space.m, padding: space.m },
  glyph: { paddingTop: 3 },
  answers: { marginTop: space.s },
});
