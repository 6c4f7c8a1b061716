import { router } from "expo-router";
import { Linking, StyleSheet } from "react-native";
import { hostOf } from "../../domain/links";
import type { Line, PurchaseRequest } from "../../domain/model";
import { lineTotalPaise } from "../../domain/money";
import { dotted } from "../../domain/text";
import { lineName, linePrice } from "../../domain/words/changes";
import { countsOnNfa } from "../../domain/workflow";
import { announce } from "../../lib/announce";
import { paths } from "../../lib/paths";
import { useOne } from "../../lib/reading/hooks";
import { palette, space } from "../../lib/tokens";
import { AmountLine, Fact } from "../kit/Fact";
import { Glyph } from "../kit/Glyph";
import { Across, Card, Down, RowsCard } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

function NeedCard({ request }: { request: PurchaseRequest }) {
  const nfa = useOne("nfas", request.nfaId).data;
  const share = countsOnNfa(request.status) ? "with" : "without";
  return (
    <Tappable onPress={() => router.navigate(paths.record({ kind: "nfa", id: request.nfaId }))}>
      <Card gap="xs">
        <Across apart>
          <Txt as="strong">{request.nfaNumber}</Txt>
          <Glyph name="chevron-right" />
        </Across>
        <Txt as="detail" numberOfLines={6}>
          {request.justification}
        </Txt>
        <Txt as="detail">{dotted(`Budget ${request.budgetRef}`, request.departmentName)}</Txt>
        {nfa && <AmountLine label={`Requested on it, ${share} this one`} paise={nfa.requestedPaise} />}
      </Card>
    </Tappable>
  );
}

function ItemLink({ url }: { url: string }) {
  const open = () => void Linking.openURL(url).catch(() => announce("Could not open the link", "error"));
  return (
    <Tappable role="link" aria-label={`Open the item on ${hostOf(url)}`} onPress={open} style={styles.link}>
      <Across gap="xs">
        <Txt as="label" color={palette.action}>
          {hostOf(url)}
        </Txt>
        <Glyph name="external-link" size={13} color={palette.action} />
      </Across>
    </Tappable>
  );
}

function LineRow({ line }: { line: Line }) {
  return (
    <Down style={styles.row}>
      <AmountLine strong label={lineName(line)} paise={lineTotalPaise(line)} />
      <Across wrap>
        <Txt as="detail">{linePrice(line)}</Txt>
        {line.itemUrl !== null && <ItemLink url={line.itemUrl} />}
      </Across>
    </Down>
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
        <Down style={styles.row}>
          <AmountLine label="Estimated total" paise={request.estimatedTotalPaise} />
          <Txt as="fine">Including GST and delivery</Txt>
        </Down>
        <Down style={styles.row}>
          <Fact
            label={deliveryLocationName ? `Deliver to ${deliveryLocationName}` : "Delivery location"}
            value={deliveryAddress}
          />
        </Down>
      </RowsCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.m },
  // A full-size target that takes no more room than its one line of text.
  link: { marginVertical: -space.m, maxWidth: "100%" },
});
