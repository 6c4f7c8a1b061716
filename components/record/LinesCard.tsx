import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { getHost } from "../../domain/links";
import type { AnyRecord } from "../../domain/model";
import { openLink } from "../../lib/openLink";
import { palette, space } from "../../lib/tokens";
import { LineSummary } from "../actions/LineSummary";
import { Badge } from "../kit/Badge";
import { AmountLine } from "../kit/Fact";
import { Icon } from "../kit/Icon";
import { HStack, RowsCard, VStack } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

function ItemLink({ url }: { url: string }) {
  const host = getHost(url);
  return (
    <Tappable role="link" aria-label={`Open the item on ${host}`} onPress={() => openLink(url)} style={styles.link}>
      <HStack gap="xs">
        <Txt as="label" color={palette.action}>
          {host}
        </Txt>
        <Icon name="external-link" size={13} color={palette.action} />
      </HStack>
    </Tappable>
  );
}

interface Props extends PropsWithChildren {
  record: AnyRecord;
  /** Badge labels by line ID. */
  lineLabels?: Map<string, string>;
}

/** The lines of an NFA or a request, and their total. `children` make a last row. */
export function LinesCard({ record, lineLabels, children }: Props) {
  const declinedLineIds = record.kind === "pr" ? record.declinedLineIds : [];
  const approvedTotalPaise = record.kind === "pr" && declinedLineIds.length > 0 ? record.approvedTotalPaise : null;

  return (
    <RowsCard>
      {record.lines.map((line) => {
        const label = lineLabels?.get(line.id);
        return (
          <VStack key={line.id} testID="record-line" style={styles.row}>
            <LineSummary line={line} isDeclined={declinedLineIds.includes(line.id)}>
              {line.itemUrl !== null && <ItemLink url={line.itemUrl} />}
              {label !== undefined && <Badge tone="waiting" label={label} />}
            </LineSummary>
          </VStack>
        );
      })}
      <VStack style={styles.row}>
        <AmountLine
          label={record.kind === "pr" ? "Estimated total" : "Expected total"}
          paise={record.estimatedTotalPaise}
        />
        {approvedTotalPaise !== null && <AmountLine strong label="Approved total" paise={approvedTotalPaise} />}
        <Txt as="fine">Including GST and delivery</Txt>
      </VStack>
      {children && <VStack style={styles.row}>{children}</VStack>}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.m },
  // A full-size touch target that adds no height to its line of text.
  link: { marginVertical: -space.m, maxWidth: "100%" },
});
