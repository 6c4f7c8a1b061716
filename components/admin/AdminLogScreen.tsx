import { formatMoment } from "../../domain/days";
import type { AdminAction, AdminEvent } from "../../domain/events";
import { adminEvents } from "../../domain/lookups/events";
import { dotted } from "../../domain/text";
import { useList } from "../../lib/reading/hooks";
import { space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { Blank } from "../kit/Blank";
import { Down } from "../kit/layout";
import { Page } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { Txt } from "../kit/Txt";
import { ChangeList } from "../record/ChangeList";

const actionLabels: Record<AdminAction, string> = {
  create: "Added",
  edit: "Edited",
  deactivate: "Deactivated",
  reactivate: "Reactivated",
  set_away: "Time away changed",
};

function AdminEventRow({ event }: { event: AdminEvent }) {
  const now = useNow();
  return (
    <Down gap="xs" testID="admin-event" style={{ paddingVertical: space.m }}>
      <Down>
        <Txt as="strong">{event.subject}</Txt>
        <Txt as="fine">
          {dotted(event.title, `${actionLabels[event.action]} by ${event.actorName}`, formatMoment(event.at, now))}
        </Txt>
      </Down>
      <ChangeList changes={event.changes} />
    </Down>
  );
}

export function AdminLogScreen() {
  return (
    <Page title="Admin log">
      <PagedList
        list={useList([adminEvents()])}
        what="the admin log"
        row={(event) => <AdminEventRow event={event} />}
        empty={<Blank glyph="list" message="Nothing here yet" help="Changes to people and master data appear here." />}
      />
    </Page>
  );
}
