import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ViewName } from "../../domain/lookups/records";
import type { AnyRecord } from "../../domain/model";
import { groupDigits } from "../../domain/text";
import { paths } from "../../lib/paths";
import { useCount, useList } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { corners, palette, space } from "../../lib/tokens";
import { Icon } from "../kit/Icon";
import { HStack, RowsCard } from "../kit/layout";
import { NotLoaded } from "../kit/Loaded";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { RecordRow } from "../lists/RecordRow";
import { viewDefinitions } from "../lists/viewDefinitions";

const PREVIEW_ROW_COUNT = 3;

export const useViewPreview = (view: ViewName) => useList(useView(view), PREVIEW_ROW_COUNT);

interface Props extends PropsWithChildren {
  view: ViewName;
  /** Whether every record in the view waits for the viewer, which highlights the count. */
  needsAction?: boolean;
  /** Records of the view to show ahead of its first rows. */
  priorityRecords?: AnyRecord[];
  /** Shown above the rows, if there are any. */
  filters?: ReactNode;
  /** Shown above the rows. They replace the text of an empty view. */
  notices?: ReactNode[];
}

/** A view's count and first rows. `children` are further rows at the foot of the card. */
export function ViewCard({ view, needsAction, priorityRecords = [], filters, notices = [], children }: Props) {
  const count = useCount(useView(view)).data;
  const preview = useViewPreview(view);
  const { title, rowContext } = viewDefinitions[view];
  const recordsById = new Map([...priorityRecords, ...(preview.data ?? [])].map((record) => [record.id, record]));
  const records = [...recordsById.values()].slice(0, PREVIEW_ROW_COUNT);

  // If every loaded row has left the view, the following ones are being read.
  const emptyState =
    preview.data && !preview.hasNextPage ? (
      notices.length === 0 && (
        <Txt color={palette.second} style={styles.empty}>
          Nothing here yet
        </Txt>
      )
    ) : (
      <NotLoaded query={preview} what="this list" />
    );

  return (
    <RowsCard>
      <View>
        <Tappable
          aria-label={count ? `${title}: ${count}` : title}
          onPress={() => router.navigate(paths.view(view))}
          style={styles.heading}
        >
          <HStack>
            <Txt as="lead" fill>
              {title}
            </Txt>
            {count ? (
              <View style={[styles.count, needsAction && styles.highlighted]}>
                <Txt as="strong" color={needsAction ? palette.onDark : palette.ink} centred>
                  {groupDigits(count)}
                </Txt>
              </View>
            ) : null}
            <Icon name="chevron-right" />
          </HStack>
        </Tappable>
        {notices.length > 0 && <View style={styles.notices}>{notices}</View>}
        {filters && records.length > 0 ? <View style={styles.filters}>{filters}</View> : null}
      </View>
      {records.map((record) => (
        <RecordRow key={record.id} record={record} context={rowContext} />
      ))}
      {records.length === 0 && emptyState}
      {children}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.m },
  count: {
    minWidth: 28,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: corners.round,
    backgroundColor: palette.inset,
  },
  highlighted: { backgroundColor: palette.action },
  notices: { gap: space.s, paddingBottom: space.m },
  filters: { paddingBottom: space.s },
  empty: { paddingVertical: space.l },
});
