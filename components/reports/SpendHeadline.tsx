import { formatRupees } from "../../domain/money";
import { HeadlineAmount } from "../kit/HeadlineAmount";
import { Icon } from "../kit/Icon";
import { HStack, VStack } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

export function SpendHeadline({ label, paise, onPress }: { label: string; paise: number; onPress: () => void }) {
  return (
    <Tappable aria-label={`${label}: ${formatRupees(paise)}`} onPress={onPress}>
      <HStack>
        <VStack fill>
          <Txt as="detail">{label}</Txt>
          <HeadlineAmount paise={paise} />
        </VStack>
        <Icon name="chevron-right" />
      </HStack>
    </Tappable>
  );
}
