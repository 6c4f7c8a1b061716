import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ListQueryResult } from "../../lib/reading/hooks";
import type { Listed } from "../../lib/reading/paging";
import { useAutoPaging } from "../../lib/reading/useAutoPaging";
import { corners, palette, space } from "../../lib/tokens";
import { VStack, Divider, surfaces } from "./layout";
import { LoadMoreButton, NotLoaded, Staleness } from "./Loaded";
import { PullToRefresh } from "./PullToRefresh";

interface Props<T extends Listed> {
  list: ListQueryResult<T>;
  /** What the list holds, as it fits after "Could not load". */
  what: string;
  row: (item: T) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
}

/** A list of any length, drawn as one card: only the rows near the screen are mounted, and more load at its end. */
export function PagedList<T extends Listed>({ list, what, row, header, empty }: Props<T>) {
  const { bottom } = useSafeAreaInsets();
  const { data: rows, hasNextPage } = list;
  const handleEndReached = useAutoPaging(list);

  return (
    <FlatList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.first, item === rows?.at(-1) && styles.last]}>
          {index > 0 && <Divider />}
          {row(item)}
        </View>
      )}
      ListHeaderComponent={
        <VStack gap="s" style={styles.header}>
          {header}
          <Staleness query={list} />
        </VStack>
      }
      ListEmptyComponent={rows && !hasNextPage ? empty : <NotLoaded query={list} what={what} />}
      ListFooterComponent={<LoadMoreButton list={list} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh />}
      contentContainerStyle={[surfaces.column, { paddingBottom: bottom + space.xl }]}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.xs },
  row: {
    backgroundColor: palette.card,
    borderColor: palette.edge,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: space.l,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: corners.card, borderBottomRightRadius: corners.card },
});
