import { getBuyerRequestLookups } from "../../domain/lookups/records";
import { foldText } from "../../domain/text";
import type { Binding } from "../../lib/forms/useValidatedForm";
import { useList } from "../../lib/reading/hooks";
import { useViewer } from "../../lib/session/viewer";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";

const RECENT_REQUEST_COUNT = 8;
const MAX_SELLER_COUNT = 4;

/** The sellers of the viewer's latest orders, as chips that fill the seller's field. */
export function RecentSellers({ value, onChange }: Binding<string>) {
  const requests = useList(getBuyerRequestLookups(useViewer().id), RECENT_REQUEST_COUNT).data ?? [];
  const orders = requests.flatMap((request) => (request.kind === "pr" ? request.orders : []));
  const namesByKey = new Map(orders.map(({ sellerName }) => [foldText(sellerName), sellerName]));
  const names = [...namesByKey.values()].slice(0, MAX_SELLER_COUNT);
  if (names.length === 0) return null;
  return (
    <ChipGroup label="Recent sellers">
      {names.map((name) => (
        <ChoiceChip key={name} label={name} selected={name === value} onPress={() => onChange(name)} />
      ))}
    </ChipGroup>
  );
}
