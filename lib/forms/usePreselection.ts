import { useEffect, useEffectEvent } from "react";
import type { Administered } from "../../domain/model";

interface Picker {
  /** Undefined while they load. */
  options: Administered[] | undefined;
  /** The requester's own or last choice. Undefined while it loads. */
  preferredId: string | null | undefined;
  preselectedId: string | null;
  onPreselect: (id: string | null) => void;
}

/** An inactive `preferredId` gives null and no substitute, so that the requester notices and chooses. */
function choosePreselectedId({ options, preferredId, preselectedId }: Picker): string | null {
  const activeIds = options?.filter(({ active }) => active).map(({ id }) => id);
  if (!activeIds || (preselectedId !== null && activeIds.includes(preselectedId))) return preselectedId;
  if (preferredId === null && activeIds.length === 1) return activeIds[0] ?? null;
  return activeIds.find((id) => id === preferredId) ?? null;
}

/** Preselects a picker's preferred option, or its only one, and never an inactive one. */
export function usePreselection(picker: Picker) {
  const id = choosePreselectedId(picker);
  const preselect = useEffectEvent(picker.onPreselect);
  useEffect(() => {
    if (id !== picker.preselectedId) preselect(id);
  }, [id, picker.preselectedId]);
}
