import { router } from "expo-router";
import { ScrollView } from "react-native";
import type { ViewName } from "../../domain/lookups/records";
import { groupDigits } from "../../domain/text";
import { paths } from "../../lib/paths";
import { useCount } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { space } from "../../lib/tokens";
import { ChoiceChip } from "../kit/ChoiceChip";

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
  const isSelected = view === selectedView;

  function toggleFilter() {
    if (selectedView) router.setParams({ view: isSelected ? "open-orders" : view });
    else router.navigate(paths.view(view));
  }

  return (
    <ChoiceChip
      role="checkbox"
      label={count === undefined ? label : `${label} ${groupDigits(count)}`}
      selected={isSelected}
      onPress={toggleFilter}
    />
  );
}

export function OrderFilterChips({ selectedView }: Props) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Which open orders"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: space.xs }}
    >
      {FILTERS.map((filter) => (
        <FilterChip key={filter.view} {...filter} selectedView={selectedView} />
      ))}
    </ScrollView>
  );
}
