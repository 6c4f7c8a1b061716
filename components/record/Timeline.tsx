import { StyleSheet, View } from "react-native";
import { formatMoment } from "../../domain/days";
import type { RecordEvent } from "../../domain/events";
import type { Instant, Line } from "../../domain/model";
import { formatCount, joinWithDots } from "../../domain/text";
import { getLineName } from "../../domain/words/changes";
import { describeEvent, describeStatusChange } from "../../domain/words/events";
import { roleLabels } from "../../domain/words/labels";
import { useMarkTimelineSeen } from "../../lib/reading/updates";
import type { TimelineQueryResult } from "../../lib/reading/useTimeline";
import { corners, palette, space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { actionIcons } from "../actions/actionIcons";
import { ActionButton } from "../kit/ActionButton";
import { Avatar } from "../kit/Avatar";
import { ChangeList } from "../kit/ChangeList";
import { IconCircle } from "../kit/IconCircle";
import { HStack, Caption, Card, VStack } from "../kit/layout";
import { LinkedText } from "../kit/LinkedText";
import { Loaded, Staleness } from "../kit/Loaded";
import { Txt } from "../kit/Txt";
import { Seal } from "./Seal";

const MARKER_SIZE = 28;

function EventMarker({ event }: { event: RecordEvent }) {
  if (event.action === "approve") return <Seal size={MARKER_SIZE} />;
  if (event.action === "comment") return <Avatar name={event.actorName} size={MARKER_SIZE} />;
  const tone = event.action === "report_problem" ? "bad" : "quiet";
  return <IconCircle icon={actionIcons[event.action]} tone={tone} size={MARKER_SIZE} />;
}

interface EntryProps {
  event: RecordEvent;
  lines: Line[];
  isLast: boolean;
  now: Instant;
}

function TimelineEntry({ event, lines, isLast, now }: EntryProps) {
  return (
    <HStack role="listitem" testID="timeline-event" gap="m" align="stretch">
      <View style={styles.rail}>
        <EventMarker event={event} />
        {!isLast && <View style={styles.thread} />}
      </View>
      <VStack fill style={!isLast && styles.spaced}>
        <Txt as="strong">{describeEvent(event)}</Txt>
        <Txt as="fine">
          {joinWithDots(roleLabels[event.actorRole], describeStatusChange(event), formatMoment(event.at, now))}
        </Txt>
        {event.remarks !== null && (
          <LinkedText as="detail" color={palette.ink} selectable style={[styles.inset, styles.remarks]}>
            {event.remarks}
          </LinkedText>
        )}
        {event.changes.length > 0 && (
          <View style={styles.inset}>
            {event.declinedLines?.map((line) => (
              <Txt key={line.id} as="detail">
                Left out: {getLineName(line)}
              </Txt>
            ))}
            <ChangeList changes={event.changes} lines={lines} initialCount={6} />
          </View>
        )}
      </VStack>
    </HStack>
  );
}

export function Timeline({ timeline, lines }: { timeline: TimelineQueryResult; lines: Line[] }) {
  const now = useNow();
  const { earlierCount, isIncomplete } = timeline;
  useMarkTimelineSeen(timeline.data);
  return (
    <>
      <Caption>Timeline</Caption>
      <Card gap="s">
        {earlierCount > 0 && (
          <ActionButton
            online
            variant="link"
            label={`Show ${formatCount(earlierCount, "earlier event")}`}
            loading={timeline.fetchStatus === "fetching"}
            onPress={timeline.showEarlier}
          />
        )}
        <Loaded query={timeline} what="the timeline">
          {(events) => (
            <View role="list" aria-label="Timeline">
              {events.map((event) => (
                <TimelineEntry key={event.id} event={event} lines={lines} isLast={event === events.at(-1)} now={now} />
              ))}
            </View>
          )}
        </Loaded>
        {isIncomplete && <Staleness query={timeline} />}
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
