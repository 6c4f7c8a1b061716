import { getWaitingViews } from "../../domain/alerts/waiting";
import type { ViewName } from "../../domain/lookups/records";
import { useList } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { useViewer } from "../../lib/session/viewer";
import { EmptyState } from "../kit/EmptyState";
import { Caption, RowsCard } from "../kit/layout";
import { LoadMoreButton, NotLoaded, Staleness } from "../kit/Loaded";
import { Scroller } from "../kit/Scroller";
import { RecordRow } from "../lists/RecordRow";
import { viewDefinitions } from "../lists/viewDefinitions";

function WaitingSection({ view }: { view: ViewName }) {
  const list = useList(useView(view));
  const { title, rowContext } = viewDefinitions[view];
  if (list.data?.length === 0 && !list.hasNextPage) return null;
  return (
    <>
      <Caption>{title}</Caption>
      <Staleness query={list} />
      {list.data ? (
        <RowsCard>
          {list.data.map((record) => (
            <RecordRow key={record.id} record={record} context={rowContext} />
          ))}
        </RowsCard>
      ) : (
        <NotLoaded query={list} what="this list" />
      )}
      <LoadMoreButton list={list} />
    </>
  );
}

/** The records that `waitingCount` counts, by view. */
export function WaitingRecords({ waitingCount }: { waitingCount: number | undefined }) {
  const views = getWaitingViews(useViewer());
  return (
    <Scroller refreshable>
      {waitingCount === 0 ? (
        <EmptyState
          icon="check-circle"
          message="Nothing needs you"
          help="Whatever waits for your next step appears here."
        />
      ) : (
        views.map((view) => <WaitingSection key={view} view={view} />)
      )}
    </Scroller>
  );
}
