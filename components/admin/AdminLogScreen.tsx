import { formatMoment } from "../../domain/days";
import type { AdminEvent } from "../../domain/events";
import { getAdminEventsLookup } from "../../domain/lookups/events";
import { joinWithDots } from "../../domain/text";
import { adminActionLabels } from "../../domain/words/events";
import { useList } from "../../lib/reading/hooks";
import { space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { EmptyState } from "../kit/EmptyState";
import { VStack } from "../kit/layout";
import { Page } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { Txt } from "../kit/Txt";
import { ChangeList } from "../kit/ChangeList";

function AdminEventRow({ event }: { event: AdminEvent }) {
  const now = useNow();
  return (
    <VStack gap="xs" testID="admin-event" style={{ paddingVertical: space.m }}>
      <VStack>
        <Txt as="strong">{event.subject}</Txt>
        <Txt as="fine">
          {joinWithDots(
            event.title,
            `${adminActionLabels[event.action]} by ${event.actorName}`,
            formatMoment(event.at, now),
          )}
        </Txt>
      </VStack>
      <ChangeList changes={event.changes} />
    </VStack>
  );
}

export function AdminLogScreen() {
  return (
    <Page title="Admin log">
      <PagedList
        list={useList([getAdminEventsLookup()])}
        what="the admin log"
        row={(event) => <AdminEventRow event={event} />}
        empty={
          <EmptyState icon="list" message="Nothing here yet" help="Changes to people and master data appear here." />
        }
      />
    </Page>
  );
}
