import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { getDay, formatNearDay } from "../../domain/days";
import { getAwayEndDay } from "../../domain/routing";
import { groupDigits } from "../../domain/text";
import { paths } from "../../lib/paths";
import { useCount, useList } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { useViewer } from "../../lib/session/viewer";
import { corners, palette, space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { Icon } from "../kit/Icon";
import { HStack, RowsCard } from "../kit/layout";
import { NotLoaded } from "../kit/Loaded";
import { MenuRow } from "../kit/MenuRow";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { RecordRow } from "../lists/RecordRow";
import { viewDefinitions } from "../lists/viewDefinitions";

const SHOWN = 3;

export function PendingCard() {
  const now = useNow();
  const awayUntil = getAwayEndDay(useViewer(), getDay(now));
  const pending = useView("pending");
  const count = useCount(pending).data;
  const oldest = useList(pending, SHOWN);
  const { title } = viewDefinitions.pending;

  return (
    <RowsCard>
      <Tappable
        aria-label={count ? `${title}: ${count}` : title}
        onPress={() => router.navigate(paths.view("pending"))}
        style={styles.heading}
      >
        <HStack>
          <Txt as="lead" fill>
            {title}
          </Txt>
          {count ? (
            <View style={styles.count}>
              <Txt as="strong" color={palette.onDark} centred>
                {groupDigits(count)}
              </Txt>
            </View>
          ) : null}
          <Icon name="chevron-right" />
        </HStack>
      </Tappable>
      {oldest.data?.map((record) => <RecordRow key={record.id} record={record} inQueue />) ?? (
        <NotLoaded query={oldest} what="your queue" />
      )}
      {oldest.data?.length === 0 && (
        <Txt color={palette.second} style={styles.nothing}>
          Nothing here yet
        </Txt>
      )}
      {awayUntil && (
        <MenuRow
          icon="calendar"
          tone="waiting"
          title={`You are away through ${formatNearDay(awayUntil, now)}`}
          detail="Hand over what waits, or end your time away"
          onPress={() => router.navigate("/account")}
        />
      )}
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
    backgroundColor: palette.action,
  },
  nothing: { paddingVertical: space.l },
});
