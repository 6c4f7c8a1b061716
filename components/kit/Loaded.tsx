import type { ReactNode } from "react";
import { formatMoment } from "../../domain/days";
import { useOnline } from "../../lib/device/useOnline";
import type { ListReading, Reading } from "../../lib/reading/hooks";
import type { Listed } from "../../lib/reading/paging";
import { useNow } from "../../lib/useNow";
import { ActionButton } from "./ActionButton";
import { Blank, Spinner } from "./Blank";
import { Glyph } from "./Glyph";
import { Across } from "./layout";
import { Txt } from "./Txt";

interface Props<T> {
  reading: Reading<T>;
  /** What is being read, as it fits after "Could not load". */
  what: string;
}

export function RetryButton({ reading }: { reading: Reading<unknown> }) {
  const busy = reading.fetchStatus === "fetching";
  return <ActionButton small online label="Try again" busy={busy} onPress={() => void reading.refetch()} />;
}

export function LoadMoreButton<T extends Listed>({ list }: { list: ListReading<T> }) {
  const load = () => void list.fetchNextPage();
  return (
    list.hasNextPage && (
      <ActionButton online look="link" label="Load more" busy={list.isFetchingNextPage} onPress={load} />
    )
  );
}

/** A read that has no data yet: loading, failed or offline. */
export function NotLoaded({ reading, what }: Props<unknown>) {
  if (!useOnline())
    return <Blank glyph="wifi-off" message="Not saved on this phone" help={`Connect to load ${what}.`} />;
  if (!reading.isError) return <Spinner />;
  return (
    <Blank glyph="cloud-off" message={`Could not load ${what}`} help="Check your connection.">
      <RetryButton reading={reading} />
    </Blank>
  );
}

export function Loaded<T>({ reading, what, children }: Props<T> & { children: (data: T) => ReactNode }) {
  return reading.data === undefined ? <NotLoaded reading={reading} what={what} /> : children(reading.data);
}

/** Says how old the data on screen is, whenever it cannot be brought up to date. */
export function Staleness({ reading }: { reading: Reading<unknown> }) {
  const online = useOnline();
  const now = useNow();
  if (reading.data === undefined || (online && !reading.isError)) return null;
  return (
    <Across>
      <Glyph name="clock" size={14} />
      <Txt as="detail" fill>
        {online && "Could not refresh. "}Loaded {formatMoment(reading.dataUpdatedAt, now)}
      </Txt>
      {online && <RetryButton reading={reading} />}
    </Across>
  );
}
