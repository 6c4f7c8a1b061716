import { formatAmountInput, parseAmountInput } from "../../lib/forms/amountText";
import { AmountField } from "../kit/AmountField";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { VStack } from "../kit/layout";
import type { TextFieldProps } from "../kit/TextField";

interface Props extends TextFieldProps {
  /** A chip that fills the field. */
  suggestion: { label: string; paise: number } | null;
}

export function SuggestedAmountField({ suggestion, ...field }: Props) {
  return (
    <VStack gap="xs">
      <AmountField {...field} />
      {suggestion && (
        <ChipGroup label="Suggested amount">
          <ChoiceChip
            label={suggestion.label}
            selected={parseAmountInput(field.value) === suggestion.paise}
            onPress={() => field.onChange(formatAmountInput(suggestion.paise))}
          />
        </ChipGroup>
      )}
    </VStack>
  );
}
