import type { ReactNode } from "react";
import { formatMoment } from "../../domain/days";
import { useOnline } from "../../lib/device/useOnline";
import { useHasFeedFailed } from "../../lib/reading/ChangeFeedProvider";
import type { ListQueryResult, QueryResult } from "../../lib/reading/hooks";
import type { Listed } from "../../lib/reading/paging";
import { useNow } from "../../lib/useNow";
import { ActionButton } from "./ActionButton";
import { EmptyState, Spinner } from "./EmptyState";
import { Icon } from "./Icon";
import { HStack } from "./layout";
import { Txt } from "./Txt";

interface Props<T> {
  query: QueryResult<T>;
  /** What is being read, as it fits after "Could not load". */
  what: string;
}

export function RetryButton({ query }: { query: QueryResult<unknown> }) {
  const loading = query.fetchStatus === "fetching";
  return <ActionButton small online label="Try again" loading={loading} onPress={() => void query.refetch()} />;
}

export function LoadMoreButton<T extends Listed>({ list }: { list: ListQueryResult<T> }) {
  const load = () => void list.fetchNextPage({ cancelRefetch: false });
  return (
    list.hasNextPage && (
      <ActionButton online variant="link" label="Load more" loading={list.isFetchingNextPage} onPress={load} />
    )
  );
}

/** A read that has no data yet: loading, failed or offline. */
export function NotLoaded({ query, what }: Props<unknown>) {
  if (!useOnline())
    return <EmptyState icon="wifi-off" message="Not saved on this phone" help={`Connect to load ${what}.`} />;
  if (!query.isError) return <Spinner />;
  return (
    <EmptyState icon="cloud-off" message={`Could not load ${what}`} help="Check your connection.">
      <RetryButton query={query} />
    </EmptyState>
  );
}

export function Loaded<T>({ query, what, children }: Props<T> & { children: (data: T) => ReactNode }) {
  return query.data === undefined ? <NotLoaded query={query} what={what} /> : children(query.data);
}

/** Says how old the data on screen is, whenever it cannot be brought up to date. */
export function Staleness({ query }: { query: QueryResult<unknown> }) {
  const online = useOnline();
  const now = useNow();
  const hasFeedFailed = useHasFeedFailed();
  if (query.data === undefined || (online && !query.isError && !hasFeedFailed)) return null;
  return (
    <HStack>
      <Icon name="clock" size={14} />
      <Txt as="detail" fill>
        {online && "Could not refresh. "}Loaded {formatMoment(query.dataUpdatedAt, now)}
      </Txt>
      {online && <RetryButton query={query} />}
    </HStack>
  );
}
