import { formatMoment } from "../../domain/days";
import { useOnline } from "../../lib/device/useOnline";
import type { QueryResult } from "../../lib/reading/hooks";
import { useNow } from "../../lib/useNow";
import { ActionButton } from "../kit/ActionButton";
import { HStack } from "../kit/layout";
import { Txt } from "../kit/Txt";

/** For figures that do not follow changes by themselves. Offline and after a failure, `Staleness` says it instead. */
export function LoadedTime({ query }: { query: QueryResult<unknown> }) {
  const isOnline = useOnline();
  const now = useNow();
  if (query.data === undefined || !isOnline || query.isError) return null;
  return (
    <HStack>
      <Txt as="detail" fill>
        Loaded {formatMoment(query.dataUpdatedAt, now)}
      </Txt>
      <ActionButton
        small
        variant="link"
        label="Refresh"
        loading={query.fetchStatus === "fetching"}
        onPress={() => void query.refetch()}
      />
    </HStack>
  );
}
