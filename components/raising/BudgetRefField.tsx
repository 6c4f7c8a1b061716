import { lengths } from "../../domain/limits";
import { fieldLabels } from "../../domain/words/labels";
import { useRecentNfas } from "../../lib/forms/useRecentRecords";
import type { Binding } from "../../lib/forms/useValidatedForm";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { VStack } from "../kit/layout";
import { TextField } from "../kit/TextField";

const MAX_CHIP_COUNT = 4;

export function BudgetRefField(binding: Binding<string>) {
  const usedRefs = useRecentNfas()?.map(({ budgetRef }) => budgetRef);
  const recentRefs = [...new Set(usedRefs)].filter(Boolean).slice(0, MAX_CHIP_COUNT);
  return (
    <VStack gap="xs">
      <TextField label={fieldLabels.budgetRef} limit={lengths.budgetRef.max} autoCorrect={false} {...binding} />
      {recentRefs.length > 0 && (
        <ChipGroup label="Recent references">
          {recentRefs.map((budgetRef) => (
            <ChoiceChip
              key={budgetRef}
              label={budgetRef}
              selected={budgetRef === binding.value}
              onPress={() => binding.onChange(budgetRef)}
            />
          ))}
        </ChipGroup>
      )}
    </VStack>
  );
}
