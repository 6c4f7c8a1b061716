import { router } from "expo-router";
import { Linking, StyleSheet } from "react-native";
import { getHost } from "../../domain/links";
import type { Line, PurchaseRequest } from "../../domain/model";
import { getLineTotalPaise } from "../../domain/money";
import { joinWithDots } from "../../domain/text";
import { getLineName, formatLinePrice } from "../../domain/words/changes";
import { isCountedOnNfa } from "../../domain/workflow";
import { announce } from "../../lib/announce";
import { paths } from "../../lib/paths";
import { useOne } from "../../lib/reading/hooks";
import { palette, space } from "../../lib/tokens";
import { AmountLine, Fact } from "../kit/Fact";
import { Icon } from "../kit/Icon";
import { HStack, Card, VStack, RowsCard } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

function NeedCard({ request }: { request: PurchaseRequest }) {
  const nfa = useOne("nfas", request.nfaId).data;
  const share = isCountedOnNfa(request.status) ? "with" : "without";
  return (
    <Tappable onPress={() => router.navigate(paths.record({ kind: "nfa", id: request.nfaId }))}>
      <Card gap="xs">
        <HStack spaceBetween>
          <Txt as="strong">{request.nfaNumber}</Txt>
          <Icon name="chevron-right" />
        </HStack>
        <Txt as="detail" numberOfLines={6}>
          {request.justification}
        </Txt>
        <Txt as="detail">{joinWithDots(`Budget ${request.budgetRef}`, request.departmentName)}</Txt>
        {nfa && <AmountLine label={`Requested on it, ${share} this one`} paise={nfa.requestedPaise} />}
      </Card>
    </Tappable>
  );
}

function ItemLink({ url }: { url: string }) {
  const open = () => void Linking.openURL(url).catch(() => announce("Could not open the link", "error"));
  return (
    <Tappable role="link" aria-label={`Open the item on ${getHost(url)}`} onPress={open} style={styles.link}>
      <HStack gap="xs">
        <Txt as="label" color={palette.action}>
          {getHost(url)}
        </Txt>
        <Icon name="external-link" size={13} color={palette.action} />
      </HStack>
    </Tappable>
  );
}

function LineRow({ line }: { line: Line }) {
  return (
    <VStack style={styles.row}>
      <AmountLine strong label={getLineName(line)} paise={getLineTotalPaise(line)} />
      <HStack wrap>
        <Txt as="detail">{formatLinePrice(line)}</Txt>
        {line.itemUrl !== null && <ItemLink url={line.itemUrl} />}
      </HStack>
    </VStack>
  );
}

export function RequestContents({ request }: { request: PurchaseRequest }) {
  const { lines, deliveryLocationName, deliveryAddress } = request;
  return (
    <>
      <NeedCard request={request} />
      <RowsCard>
        {lines.map((line) => (
          <LineRow key={line.id} line={line} />
        ))}
        <VStack style={styles.row}>
          <AmountLine label="Estimated total" paise={request.estimatedTotalPaise} />
          <Txt as="fine">Including GST and delivery</Txt>
        </VStack>
        <VStack style={styles.row}>
          <Fact
            label={deliveryLocationName ? `Deliver to ${deliveryLocationName}` : "Delivery location"}
            value={deliveryAddress}
          />
        </VStack>
      </RowsCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.m },
  // A full-size target that takes no more room than its one line of text.
  link: { marginVertical: -space.m, maxWidth: "100%" },
});
