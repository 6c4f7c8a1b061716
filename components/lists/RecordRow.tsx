import { router } from "expo-router";
import { memo } from "react";
import { getDay, formatNearDay, formatWait } from "../../domain/days";
import type { AnyRecord } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { joinWithDots } from "../../domain/text";
import { getBuyerId } from "../../domain/workflow";
import { paths } from "../../lib/paths";
import { useViewer } from "../../lib/session/viewer";
import { space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { Badge, StatusBadge } from "../kit/Badge";
import { HStack, surfaces } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

export const RecordRow = memo(function RecordRow({ record, inQueue }: { record: AnyRecord; inQueue?: boolean }) {
  const now = useNow();
  const viewer = useViewer();
  const isOwnOpenOrder = getBuyerId(record) === viewer.id && record.status !== "closed";
  const paise = record.kind === "pr" ? record.estimatedTotalPaise : record.requestedPaise || null;
  const waitingSince = record.status === "submitted" ? record.lastSubmittedAt : null;
  const date = formatNearDay(getDay((inQueue && waitingSince) || record.createdAt), now);

  return (
    <Tappable
      testID="record-row"
      onPress={() => router.navigate(inQueue ? paths.inQueue(record) : paths.record(record))}
      style={{ paddingVertical: space.m }}
    >
      <HStack wrap spaceBetween align="flex-start">
        <Txt as="strong" numberOfLines={2} style={surfaces.besideAmount}>
          {record.title}
        </Txt>
        {paise === null ? <Txt as="fine">No requests yet</Txt> : <Txt as="amount">{formatRupees(paise)}</Txt>}
      </HStack>
      <Txt as="detail" numberOfLines={1}>
        {joinWithDots(record.number, record.requesterName)}
      </Txt>
      <HStack wrap gap="xs" style={{ marginTop: space.xs }}>
        <StatusBadge status={record.status} />
        {waitingSince !== null && record.round > 1 && <Badge label={`Round ${record.round}`} />}
        {inQueue && record.requesterCommented && <Badge tone="moving" label="Commented" />}
        {isOwnOpenOrder && <Badge label="Assigned to you" />}
        <Txt as="fine" style={{ marginLeft: "auto" }}>
          {joinWithDots(date, waitingSince !== null && `waiting ${formatWait(waitingSince, now)}`)}
        </Txt>
      </HStack>
    </Tappable>
  );
});
