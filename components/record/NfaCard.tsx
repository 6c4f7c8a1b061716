import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import type { Nfa, PurchaseRequest } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { joinWithDots } from "../../domain/text";
import { isCountedOnNfa } from "../../domain/workflow";
import { paths } from "../../lib/paths";
import { useRecord } from "../../lib/reading/useRecord";
import { corners, palette, space } from "../../lib/tokens";
import { AmountPair } from "../kit/AmountPair";
import { Badge } from "../kit/Badge";
import { Icon } from "../kit/Icon";
import { Card, Divider, HStack, VStack } from "../kit/layout";
import { LinkedText } from "../kit/LinkedText";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

/** Green up to the expected cost, and orange beyond it. */
function CostMeter({ nfa: { estimatedTotalPaise: expectedPaise, requestedPaise } }: { nfa: Nfa }) {
  const formatWidth = (paise: number) => `${(100 * paise) / Math.max(expectedPaise, requestedPaise)}%` as const;
  return (
    <View style={styles.meter}>
      <View style={{ width: formatWidth(Math.min(requestedPaise, expectedPaise)), backgroundColor: palette.action }} />
      <View
        style={{ width: formatWidth(Math.max(0, requestedPaise - expectedPaise)), backgroundColor: palette.warning }}
      />
    </View>
  );
}

/** Its height is the same before `nfa` has loaded, so that nothing below it moves. */
function NfaAmounts({ nfa, request }: { nfa: Nfa | null | undefined; request: PurchaseRequest }) {
  const hasItems = Boolean(nfa?.lines.length);
  const formatAmount = (paise?: number) => (paise === undefined ? "…" : formatRupees(paise));
  return (
    <VStack gap="xs" testID="nfa-amounts" style={styles.amounts}>
      <View style={styles.meterSlot}>{nfa && hasItems ? <CostMeter nfa={nfa} /> : <Divider />}</View>
      <AmountPair
        left={{ label: "Expected", value: nfa && !hasItems ? "Not given" : formatAmount(nfa?.estimatedTotalPaise) }}
        right={{
          label: isCountedOnNfa(request.status) ? "Requested, with this one" : "Other requests",
          value: formatAmount(nfa?.requestedPaise),
        }}
      />
    </VStack>
  );
}

type Props = PropsWithChildren<{ request: PurchaseRequest; matchesNfa?: boolean }>;

/** The NFA behind `request`. */
export function NfaCard({ request, matchesNfa, children }: Props) {
  const nfa = useRecord("nfa", request.nfaId).data;
  const openNfa = () => router.navigate(paths.record({ kind: "nfa", id: request.nfaId }));
  return (
    <Card gap="xs">
      <Tappable onPress={openNfa} style={styles.header}>
        <HStack>
          <Txt as="strong" fill>
            {request.nfaNumber}
          </Txt>
          {matchesNfa && <Badge tone="good" label="All lines match" />}
          <Icon name="chevron-right" />
        </HStack>
      </Tappable>
      <LinkedText as="detail" numberOfLines={6}>
        {request.justification}
      </LinkedText>
      <Txt as="detail">{joinWithDots(`Budget ${request.budgetRef}`, request.departmentName)}</Txt>
      <NfaAmounts nfa={nfa} request={request} />
      {children}
    </Card>
  );
}

const METER_HEIGHT = 6;

const styles = StyleSheet.create({
  header: { marginTop: -space.m, marginBottom: -space.s },
  amounts: { marginVertical: space.xs },
  meterSlot: { height: METER_HEIGHT, justifyContent: "center" },
  meter: {
    height: METER_HEIGHT,
    flexDirection: "row",
    borderRadius: corners.round,
    overflow: "hidden",
    backgroundColor: palette.inset,
  },
});
