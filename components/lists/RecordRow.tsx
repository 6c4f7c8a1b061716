import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet } from "react-native";
import type { AnyRecord } from "../../domain/model";
import { getRowContent, type RowContext, type RowTag } from "../../lib/lists/rowContent";
import { paths } from "../../lib/paths";
import { useViewer } from "../../lib/session/viewer";
import { space } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { Badge } from "../kit/Badge";
import { HStack, surfaces } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

function Tag({ label, tone }: RowTag) {
  return tone ? <Badge label={label} tone={tone} /> : <Txt as="detail">{label}</Txt>;
}

interface Props {
  record: AnyRecord;
  context?: RowContext;
}

export const RecordRow = memo(function RecordRow({ record, context = "default" }: Props) {
  const row = getRowContent(context, { record, viewerId: useViewer().id, now: useNow() });
  return (
    <Tappable
      testID="record-row"
      onPress={() => router.navigate(context === "queue" ? paths.inQueue(record) : paths.record(record))}
      style={styles.row}
    >
      <HStack wrap spaceBetween align="flex-start">
        <Txt as="strong" numberOfLines={3} style={surfaces.besideAmount}>
          {row.heading}
        </Txt>
        <Txt as="amount">
          {row.amountLabel && <Txt as="fine">{row.amountLabel} </Txt>}
          {row.amount}
        </Txt>
      </HStack>
      <HStack wrap spaceBetween align="flex-start">
        <Txt as="detail" numberOfLines={2} style={surfaces.besideAmount}>
          {row.summary}
        </Txt>
        {row.tag && <Tag {...row.tag} />}
      </HStack>
      <HStack wrap spaceBetween>
        <Txt as="fine" numberOfLines={1} style={surfaces.besideAmount}>
          {row.reference}
        </Txt>
        <Txt as="fine">{row.date}</Txt>
      </HStack>
      {row.notices.length > 0 && (
        <HStack wrap gap="xs">
          {row.notices.map((notice) => (
            <Tag key={notice.label} {...notice} />
          ))}
        </HStack>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: space.m, gap: 2 } });
