import { router } from "expo-router";
import { useEffect } from "react";
import { formatCount } from "../../domain/text";
import { goHome, type RecordRef } from "../../lib/paths";
import { useQueue } from "../../lib/reading/useQueue";
import { HEADER_MAX_FONT_SCALE, space } from "../../lib/tokens";
import { ActionButton } from "../kit/ActionButton";
import { Icon } from "../kit/Icon";
import { HStack, VStack } from "../kit/layout";
import { NotLoaded, Staleness } from "../kit/Loaded";
import { Page } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { viewDefinitions } from "../lists/viewDefinitions";
import { RecordScreen } from "../record/RecordScreen";
import { Seal } from "../record/Seal";
import { RecordPreloader } from "./RecordPreloader";

const openInQueue = ({ kind, id }: RecordRef) => router.setParams({ kind, id });

function QueuePosition({ label, next }: { label: string | null; next?: RecordRef }) {
  const content = (
    <HStack gap="xs" style={{ paddingHorizontal: space.m }}>
      <Txt as="detail" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {label ?? (next && "Next")}
      </Txt>
      {next && <Icon name="chevrons-right" size={16} />}
    </HStack>
  );
  if (!next) return content;
  return (
    <Tappable aria-label={`${label ?? "Next"}. Skip to the next record`} onPress={() => openInQueue(next)}>
      {content}
    </Tappable>
  );
}

function QueueEnd({ queue: { list, decidedCount } }: { queue: ReturnType<typeof useQueue> }) {
  const isFullyLoaded = list.data !== undefined && !list.hasNextPage;
  return (
    <Page title={viewDefinitions.pending.title}>
      {isFullyLoaded ? (
        <Scroller style={{ justifyContent: "center" }}>
          <VStack gap="l" style={{ alignItems: "center" }}>
            <Seal size={72} />
            <VStack gap="xs">
              <Txt as="title" role="heading" aria-level={2} centred>
                All done
              </Txt>
              <Txt centred>You decided {formatCount(decidedCount, "record")}.</Txt>
              <Txt as="detail" centred>
                Nothing else is waiting for you.
              </Txt>
            </VStack>
            <ActionButton variant="primary" label="Go to Home" onPress={goHome} />
          </VStack>
          <Staleness query={list} />
        </Scroller>
      ) : (
        <NotLoaded query={list} what="the rest of your queue" />
      )}
    </Page>
  );
}

/** A pending record that is replaced by the next one once it is decided. */
export function QueueScreen(opened: RecordRef) {
  const queue = useQueue(opened);
  const { current, next, positionLabel, markDecided } = queue;

  useEffect(() => {
    if (current && current.id !== opened.id) openInQueue(current);
  }, [current, opened.id]);

  const { kind: undoneKind, id: undoneId } = queue.undone ?? {};
  useEffect(() => {
    if (undoneKind && undoneId) openInQueue({ kind: undoneKind, id: undoneId });
  }, [undoneKind, undoneId]);

  if (!current) return <QueueEnd queue={queue} />;
  return (
    <>
      <RecordScreen
        key={current.id}
        kind={current.kind}
        id={current.id}
        trailing={<QueuePosition label={positionLabel} next={next} />}
        onDecided={markDecided}
      />
      {next && <RecordPreloader record={next} />}
    </>
  );
}
