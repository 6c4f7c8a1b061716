import { router } from "expo-router";
import type { ViewName } from "../../domain/lookups/records";
import { groupDigits } from "../../domain/text";
import { paths } from "../../lib/paths";
import { useCount } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";

const FILTERS = [
  { view: "problem-orders", label: "Problem" },
  { view: "late-orders", label: "Late" },
  { view: "orders-to-close", label: "To close" },
  { view: "my-orders", label: "Mine" },
] as const;

interface Props {
  /** The list on screen. Absent on Home, where a chip opens its list. */
  selectedView?: ViewName;
}

function FilterChip({ view, label, selectedView }: Props & { view: ViewName; label: string }) {
  const count = useCount(useView(view)).data;
  return (
    <ChoiceChip
      label={count === undefined ? label : `${label} ${groupDigits(count)}`}
      selected={view === selectedView}
      onPress={() => (selectedView ? router.setParams({ view }) : router.navigate(paths.view(view)))}
    />
  );
}

export function OrderFilterChips({ selectedView }: Props) {
  return (
    <ChipGroup label="Which open orders">
      {selectedView && <FilterChip view="open-orders" label="All" selectedView={selectedView} />}
      {FILTERS.map((filter) => (
        <FilterChip key={filter.view} {...filter} selectedView={selectedView} />
      ))}
    </ChipGroup>
  );
}
