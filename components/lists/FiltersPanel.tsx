import * as z from "zod";
import type { ListFilters } from "../../domain/lookups/records";
import { STATUSES, type Kind } from "../../domain/model";
import { day, dayRangeCheck, id } from "../../domain/schemas/text";
import { statusLabels } from "../../domain/words/labels";
import { useCheckedForm } from "../../lib/forms/useCheckedForm";
import { ActionButton } from "../kit/ActionButton";
import { BottomPanel } from "../kit/BottomPanel";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { DayEntry } from "../kit/DayEntry";
import { DepartmentEntry } from "../kit/DepartmentEntry";
import { EntryFrame } from "../kit/EntryFrame";

const ifSet = <T extends z.ZodType>(schema: T) => schema.nullable().transform((value) => value ?? undefined);

const narrowing = z.object({ departmentId: ifSet(id()), from: ifSet(day()), to: ifSet(day()) }).check(dayRangeCheck);

interface Props {
  kind: Kind;
  filters: ListFilters;
  onApply: (filters: ListFilters) => void;
  onClose: () => void;
}

export function FiltersPanel({ kind, filters, onApply, onClose }: Props) {
  const { status, departmentId = null, from = null, to = null, mine } = filters;
  const form = useCheckedForm({ status, departmentId, from, to }, narrowing);
  const chosen = form.bind("status");

  const apply = () =>
    form.whenValid((narrowed) => {
      onApply({ ...narrowed, status: chosen.value, mine });
      onClose();
    });

  return (
    <BottomPanel
      title="Filter the list"
      onClose={onClose}
      footer={<ActionButton look="primary" label="Apply filters" onPress={apply} />}
    >
      <EntryFrame label="Status">
        <ChipGroup label="Status">
          {[undefined, ...STATUSES[kind]].map((each) => (
            <ChoiceChip
              key={each ?? "any"}
              label={each ? statusLabels[each] : "Any"}
              chosen={each === chosen.value}
              onPress={() => chosen.onChange(each)}
            />
          ))}
        </ChipGroup>
      </EntryFrame>
      <DepartmentEntry none="All departments" filter={() => true} {...form.bind("departmentId")} />
      <DayEntry label="Created from" {...form.bind("from")} />
      <DayEntry label="Created to" earliest={form.values.from} {...form.bind("to")} />
    </BottomPanel>
  );
}
