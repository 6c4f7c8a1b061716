import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { dayOf, formatNearDay } from "../../domain/days";
import { awayThrough } from "../../domain/routing";
import { groupDigits } from "../../domain/text";
import { paths } from "../../lib/paths";
import { useCount, useList } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { useViewer } from "../../lib/session/viewer";
import { corners, palette, space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { Glyph } from "../kit/Glyph";
import { Across, RowsCard } from "../kit/layout";
import { NotLoaded } from "../kit/Loaded";
import { MenuRow } from "../kit/MenuRow";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { RecordRow } from "../lists/RecordRow";
import { viewFaces } from "../lists/viewFaces";

const SHOWN = 3;

export function PendingCard() {
  const now = useNow();
  const awayUntil = awayThrough(useViewer(), dayOf(now));
  const pending = useView("pending");
  const count = useCount(pending).data;
  const oldest = useList(pending, SHOWN);
  const { title } = viewFaces.pending;

  return (
    <RowsCard>
      <Tappable
        aria-label={count ? `${title}: ${count}` : title}
        onPress={() => router.navigate(paths.view("pending"))}
        style={styles.heading}
      >
        <Across>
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
          <Glyph name="chevron-right" />
        </Across>
      </Tappable>
      {oldest.data?.map((record) => <RecordRow key={record.id} record={record} inQueue />) ?? (
        <NotLoaded reading={oldest} what="your queue" />
      )}
      {oldest.data?.length === 0 && (
        <Txt color={palette.second} style={styles.nothing}>
          Nothing here yet
        </Txt>
      )}
      {awayUntil && (
        <MenuRow
          glyph="calendar"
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
