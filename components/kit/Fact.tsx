import { Children, type PropsWithChildren } from "react";
import { formatRupees } from "../../domain/money";
import { palette } from "../../lib/tokens";
import { Across, Down, surfaces } from "./layout";
import { Txt } from "./Txt";

export function Fact({ label, value }: { label: string; value: string | null }) {
  return (
    <Down>
      <Txt as="detail">{label}</Txt>
      {value ? <Txt selectable>{value}</Txt> : <Txt color={palette.hint}>Not given</Txt>}
    </Down>
  );
}

export function FactPair({ children }: PropsWithChildren) {
  return (
    <Across align="flex-start">
      {Children.map(children, (fact) => (
        <Down fill>{fact}</Down>
      ))}
    </Across>
  );
}

export function AmountLine({ label, paise, strong }: { label: string; paise: number; strong?: boolean }) {
  return (
    <Across wrap apart align="flex-start">
      <Txt as={strong ? "strong" : "body"} style={surfaces.besideAmount}>
        {label}
      </Txt>
      <Txt as="amount">{formatRupees(paise)}</Txt>
    </Across>
  );
}
