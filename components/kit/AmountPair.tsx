import { HStack, VStack } from "./layout";
import { Txt } from "./Txt";

interface LabelledAmount {
  label: string;
  value: string;
}

function AmountColumn({ label, value, textAlign }: LabelledAmount & { textAlign: "left" | "right" }) {
  return (
    <VStack fill accessible>
      <Txt as="fine" style={{ textAlign }}>
        {label}
      </Txt>
      <Txt as="amount" numberOfLines={1} adjustsFontSizeToFit style={{ textAlign }}>
        {value}
      </Txt>
    </VStack>
  );
}

/** Two amounts side by side. Its height depends on the labels alone, so a value can load without moving anything. */
export function AmountPair({ left, right }: { left: LabelledAmount; right: LabelledAmount }) {
  return (
    <HStack align="flex-end">
      <AmountColumn {...left} textAlign="left" />
      <AmountColumn {...right} textAlign="right" />
    </HStack>
  );
}
