import { formatRupees } from "../../domain/money";
import { palette } from "../../lib/tokens";
import { HStack, VStack, surfaces } from "./layout";
import { LinkedText } from "./LinkedText";
import { Txt } from "./Txt";

export function Fact({ label, value }: { label: string; value: string | null }) {
  return (
    <VStack>
      <Txt as="detail">{label}</Txt>
      {value ? <LinkedText selectable>{value}</LinkedText> : <Txt color={palette.hint}>Not given</Txt>}
    </VStack>
  );
}

export function AmountLine({ label, paise, strong }: { label: string; paise: number; strong?: boolean }) {
  return (
    <HStack wrap spaceBetween align="flex-start">
      <Txt as={strong ? "strong" : "body"} style={surfaces.besideAmount}>
        {label}
      </Txt>
      <Txt as="amount">{formatRupees(paise)}</Txt>
    </HStack>
  );
}
