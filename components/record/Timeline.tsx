import { StyleSheet, View } from "react-native";
import { formatMoment } from "../../domain/days";
import type { RecordEvent } from "../../domain/events";
import type { Instant } from "../../domain/model";
import { dotted } from "../../domain/text";
import { eventSentence, statusMove } from "../../domain/words/events";
import { roleLabels } from "../../domain/words/labels";
import type { Reading } from "../../lib/reading/hooks";
import { corners, palette, space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { GlyphDisc } from "../kit/GlyphDisc";
import { Across, Caption, Card, Down } from "../kit/layout";
import { Loaded } from "../kit/Loaded";
import { Txt } from "../kit/Txt";
import { actionGlyphs } from "./actionGlyphs";
import { ChangeList } from "./ChangeList";

function TimelineEntry({ event, last, now }: { event: RecordEvent; last: boolean; now: Instant }) {
  return (
    <Across role="listitem" testID="timeline-event" gap="m" align="stretch">
      <View style={styles.rail}>
        <GlyphDisc glyph={actionGlyphs[event.action]} size={28} />
        {!last && <View style={styles.thread} />}
      </View>
      <Down fill style={!last && styles.spaced}>
        <Txt as="strong">{eventSentence(event)}</Txt>
        <Txt as="fine">{dotted(roleLabels[event.actorRole], statusMove(event), formatMoment(event.at, now))}</Txt>
        {event.remarks !== null && (
          <Txt as="detail" color={palette.ink} selectable style={[styles.inset, styles.remarks]}>
            {event.remarks}
          </Txt>
        )}
        {event.changes.length > 0 && (
          <View style={styles.inset}>
            <ChangeList changes={event.changes} most={6} />
          </View>
        )}
      </Down>
    </Across>
  );
}

export function Timeline({ timeline }: { timeline: Reading<RecordEvent[]> }) {
  const now = useNow();
  return (
    <>
      <Caption>Timeline</Caption>
      <Card>
        <Loaded reading={timeline} what="the timeline">
          {(events) => (
            <View role="list" aria-label="Timeline">
              {events.map((event) => (
                <TimelineEntry key={event.id} event={event} last={event === events.at(-1)} now={now} />
              ))}
            </View>
          )}
        </Loaded>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: "center" },
  thread: { flex: 1, width: 1, backgroundColor: palette.edge },
  spaced: { paddingBottom: space.l },
  inset: {
    marginTop: 6,
    backgroundColor: palette.page,
    borderRadius: corners.input,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  remarks: { alignSelf: "flex-start", maxWidth: "100%" },
});
