import { StyleSheet, View } from "react-native";
import { formatMoment } from "../../domain/days";
import type { RecordEvent } from "../../domain/events";
import type { Instant } from "../../domain/model";
import { joinWithDots } from "../../domain/text";
import { describeEvent, describeStatusChange } from "../../domain/words/events";
import { roleLabels } from "../../domain/words/labels";
import type { QueryResult } from "../../lib/reading/hooks";
import { corners, palette, space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { IconCircle } from "../kit/IconCircle";
import { HStack, Caption, Card, VStack } from "../kit/layout";
import { Loaded } from "../kit/Loaded";
import { Txt } from "../kit/Txt";
import { actionIcons } from "../actions/actionIcons";
import { ChangeList } from "../kit/ChangeList";

function TimelineEntry({ event, last, now }: { event: RecordEvent; last: boolean; now: Instant }) {
  return (
    <HStack role="listitem" testID="timeline-event" gap="m" align="stretch">
      <View style={styles.rail}>
        <IconCircle icon={actionIcons[event.action]} size={28} />
        {!last && <View style={styles.thread} />}
      </View>
      <VStack fill style={!last && styles.spaced}>
        <Txt as="strong">{describeEvent(event)}</Txt>
        <Txt as="fine">
          {joinWithDots(roleLabels[event.actorRole], describeStatusChange(event), formatMoment(event.at, now))}
        </Txt>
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
      </VStack>
    </HStack>
  );
}

export function Timeline({ timeline }: { timeline: QueryResult<RecordEvent[]> }) {
  const now = useNow();
  return (
    <>
      <Caption>Timeline</Caption>
      <Card>
        <Loaded query={timeline} what="the timeline">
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
