import { router } from "expo-router";
import type { AnyRecord } from "../../domain/model";
import { goBack, type RecordRef } from "../../lib/paths";
import { useQueue } from "../../lib/reading/useQueue";
import { space } from "../../lib/tokens";
import { Icon } from "../kit/Icon";
import { HStack } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { RecordScreen } from "../record/RecordScreen";

/** A waiting record that gives way to the next one once it is decided. */
export function QueueScreen({ kind, id }: RecordRef) {
  const { positionLabel, next, markDecided } = useQueue(id);
  const moveOn = () => (next ? router.setParams({ kind: next.kind, id: next.id }) : goBack());

  const position = (
    <HStack gap="xs" style={{ paddingHorizontal: space.m }}>
      <Txt as="detail">{positionLabel ?? (next && "Next")}</Txt>
      {next && <Icon name="chevrons-right" size={16} />}
    </HStack>
  );
  const skip = (
    <Tappable aria-label={`${positionLabel ?? "Next"}. Skip to the next record`} onPress={moveOn}>
      {position}
    </Tappable>
  );

  function onDecided(record: AnyRecord) {
    markDecided(record);
    moveOn();
  }

  return <RecordScreen key={id} kind={kind} id={id} trailing={next ? skip : position} onDecided={onDecided} />;
}
