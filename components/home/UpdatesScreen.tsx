import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { formatMoment } from "../../domain/days";
import type { RecordEvent } from "../../domain/events";
import { getUpdatesLookup } from "../../domain/lookups/events";
import { groupDigits, joinWithDots } from "../../domain/text";
import { describeEvent, describeStatusChange } from "../../domain/words/events";
import { useWaitingCount } from "../../lib/alerts/useWaitingCount";
import { paths } from "../../lib/paths";
import { useList } from "../../lib/reading/hooks";
import { useMarkUpdatesSeen } from "../../lib/reading/updates";
import { useViewer } from "../../lib/session/viewer";
import { space, type Tone } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { actionIcons } from "../actions/actionIcons";
import { Badge, statusTones } from "../kit/Badge";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { EmptyState } from "../kit/EmptyState";
import { IconCircle } from "../kit/IconCircle";
import { HStack, VStack, surfaces } from "../kit/layout";
import { Page } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { WaitingRecords } from "./WaitingRecords";

function getEventTone(event: RecordEvent): Tone {
  if (event.action === "report_problem") return "bad";
  return event.toStatus && describeStatusChange(event) ? statusTones[event.toStatus] : "quiet";
}

function UpdateRow({ event, unseen }: { event: RecordEvent; unseen: boolean }) {
  const now = useNow();
  const open = () => router.navigate(paths.record({ kind: event.entityType, id: event.entityId }));
  return (
    <Tappable testID="update-row" onPress={open} style={{ paddingVertical: space.m }}>
      <HStack gap="m" align="flex-start">
        <IconCircle icon={actionIcons[event.action]} tone={getEventTone(event)} />
        <VStack fill>
          <Txt as="strong" numberOfLines={2}>
            {event.title}
          </Txt>
          <Txt as="detail" numberOfLines={3}>
            {describeEvent(event)}
            {event.remarks !== null && `: “${event.remarks}”`}
          </Txt>
          <HStack wrap spaceBetween>
            <Txt as="fine">{joinWithDots(event.subject, formatMoment(event.at, now))}</Txt>
            {unseen && <Badge tone="good" label="New" />}
          </HStack>
        </VStack>
      </HStack>
    </Tappable>
  );
}

function AllUpdates() {
  const viewer = useViewer();
  const list = useList([getUpdatesLookup(viewer.id)]);
  const isUnseen = useMarkUpdatesSeen(list.data?.[0]?.at);

  return (
    <PagedList
      list={list}
      what="your updates"
      row={(event) => <UpdateRow event={event} unseen={isUnseen(event)} />}
      empty={<EmptyState icon="bell" message="Nothing here yet" help="What others do on your records appears here." />}
    />
  );
}

export function UpdatesScreen() {
  const isFiltered = useLocalSearchParams<{ filter?: string }>().filter === "needs-you";
  const waitingCount = useWaitingCount({ subscribed: useIsFocused() });

  return (
    <Page title="Updates">
      <VStack style={surfaces.column}>
        <ChipGroup label="Which updates">
          <ChoiceChip label="All" selected={!isFiltered} onPress={() => router.setParams({ filter: undefined })} />
          <ChoiceChip
            label={waitingCount ? `Needs you ${groupDigits(waitingCount)}` : "Needs you"}
            selected={isFiltered}
            onPress={() => router.setParams({ filter: "needs-you" })}
          />
        </ChipGroup>
      </VStack>
      {isFiltered ? <WaitingRecords waitingCount={waitingCount} /> : <AllUpdates />}
    </Page>
  );
}
