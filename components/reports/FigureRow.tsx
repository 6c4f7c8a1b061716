import type { PropsWithChildren } from "react";
import { space } from "../../lib/tokens";
import { Icon } from "../kit/Icon";
import { HStack, surfaces } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

interface Props extends PropsWithChildren {
  label: string;
  value: string;
  /** True if `value` says why there is no figure. */
  isPlaceholder?: boolean;
  onPress: () => void;
}

/** A figure that opens the requests behind it. `children` go beneath it. */
export function FigureRow({ label, value, isPlaceholder, onPress, children }: Props) {
  return (
    <Tappable aria-label={`${label}: ${value}`} onPress={onPress} style={{ gap: space.xs, paddingVertical: space.s }}>
      <HStack>
        <HStack fill wrap spaceBetween align="flex-start">
          <Txt style={surfaces.besideAmount}>{label}</Txt>
          <Txt as={isPlaceholder ? "detail" : "amount"}>{value}</Txt>
        </HStack>
        <Icon name="chevron-right" />
      </HStack>
      {children}
    </Tappable>
  );
}
