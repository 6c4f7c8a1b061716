import { router } from "expo-router";
import { StyleSheet, useWindowDimensions } from "react-native";
import { hasAnyRole } from "../../domain/access";
import type { ViewName } from "../../domain/lookups/records";
import { groupDigits } from "../../domain/text";
import { paths } from "../../lib/paths";
import { useCount, type QueryResult } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { useViewer } from "../../lib/session/viewer";
import { space, textStyles } from "../../lib/tokens";
import { Icon, type IconName } from "../kit/Icon";
import { HStack, Caption, VStack, surfaces } from "../kit/layout";
import { Staleness } from "../kit/Loaded";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { viewDefinitions } from "../lists/viewDefinitions";

/** Holds the longest word of a title at the default text size. */
const MIN_TILE_WIDTH = 100;

/** A figure that could not be read never shows as zero. */
export function describeMissingFigure({ isError, fetchStatus }: QueryResult<number>): string {
  if (fetchStatus === "paused") return "Not loaded";
  return isError ? "Could not load" : "Loading…";
}

function formatCountResult(count: QueryResult<number>): string {
  if (count.data === undefined) return describeMissingFigure(count);
  return count.data === 0 ? "Nothing here yet" : groupDigits(count.data);
}

interface CountTileProps {
  title: string;
  icon: IconName;
  count: QueryResult<number>;
  onPress: () => void;
}

export function CountTile({ title, icon, count, onPress }: CountTileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Tappable
      aria-label={`${title}: ${formatCountResult(count)}`}
      onPress={onPress}
      style={[surfaces.card, styles.card, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon name={icon} />
      <VStack style={styles.figure}>
        <Txt as={count.data ? "title" : "fine"}>{formatCountResult(count)}</Txt>
      </VStack>
      <Txt as="label">{title}</Txt>
    </Tappable>
  );
}

function CountCard({ view }: { view: ViewName }) {
  const { title, icon } = viewDefinitions[view];
  const count = useCount(useView(view));
  return <CountTile title={title} icon={icon} count={count} onPress={() => router.navigate(paths.view(view))} />;
}

export function CountCards({ caption, views }: { caption?: string; views: ViewName[] }) {
  return (
    <>
      {caption !== undefined && <Caption>{caption}</Caption>}
      <HStack wrap align="stretch">
        {views.map((view) => (
          <CountCard key={view} view={view} />
        ))}
      </HStack>
    </>
  );
}

function ViewStaleness({ view }: { view: ViewName }) {
  return <Staleness query={useCount(useView(view))} />;
}

/** Home's queries load together, so the first one's age stands for all. */
export function HomeStaleness() {
  const viewer = useViewer();
  const first = (["pending", "ready-to-order", "all-open", "my-nfas"] as const).find((view) =>
    hasAnyRole(viewer, viewDefinitions[view].role),
  );
  return first && <ViewStaleness view={first} />;
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "flex-start",
    paddingVertical: space.m,
    paddingLeft: space.m,
    paddingRight: space.s,
  },
  figure: { minHeight: textStyles.title.lineHeight, marginTop: space.xs, justifyContent: "center" },
});
