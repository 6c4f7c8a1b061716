import type { ReactNode } from "react";
import { FlatList } from "react-native";
import type { PlannedRow } from "../../../domain/import/plan";
import { joinWithDots } from "../../../domain/text";
import { palette, space, type Tone } from "../../../lib/tokens";
import { Badge } from "../../kit/Badge";
import { Card, HStack, surfaces, VStack } from "../../kit/layout";
import { Txt } from "../../kit/Txt";

export const rowStatusBadges: Record<PlannedRow["status"], { label: string; tone: Tone }> = {
  new: { label: "New", tone: "good" },
  changed: { label: "Changed", tone: "moving" },
  unchanged: { label: "Unchanged", tone: "quiet" },
  faulty: { label: "Faulty", tone: "bad" },
};

function PlannedRowItem({ row }: { row: PlannedRow }) {
  const { name, key } = row.labels;
  return (
    <Card testID="import-row" style={{ paddingVertical: space.m, marginTop: space.s }}>
      <HStack align="flex-start">
        <Txt as="strong" fill numberOfLines={2}>
          {name || key}
        </Txt>
        <Badge {...rowStatusBadges[row.status]} />
      </HStack>
      <Txt as="fine" numberOfLines={1}>
        {joinWithDots(`Row ${row.rowNumber}`, name && key)}
      </Txt>
      {row.status === "faulty" ? (
        <Txt as="detail" color={palette.danger} numberOfLines={6}>
          {row.cause}
        </Txt>
      ) : (
        <VStack gap="xs">
          {row.details.length > 0 && <Txt as="detail">{row.details.join("\n")}</Txt>}
          {row.warnings.length > 0 && (
            <HStack wrap gap="xs">
              {row.warnings.map((warning) => (
                <Badge key={warning} tone="waiting" label={warning} />
              ))}
            </HStack>
          )}
        </VStack>
      )}
    </Card>
  );
}

export function PlannedRowList({ rows, children }: { rows: PlannedRow[]; children: ReactNode }) {
  return (
    <FlatList
      tabIndex={0}
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item }) => <PlannedRowItem row={item} />}
      ListHeaderComponent={<VStack gap="m">{children}</VStack>}
      windowSize={7}
      contentContainerStyle={[surfaces.column, { paddingTop: space.s, paddingBottom: space.xl }]}
    />
  );
}
