import type { Administered } from "../../domain/model";
import { useOnline } from "../../lib/device/useOnline";
import type { Reading } from "../../lib/reading/hooks";
import { Down } from "./layout";
import { RetryButton } from "./Loaded";
import { PickEntry, type PickEntryProps } from "./PickEntry";

interface Props<T> extends Omit<PickEntryProps, "choices"> {
  reading: Reading<T[]>;
  nameOf: (item: T) => string;
  /** Which items are offered; by default the active ones. The chosen one always shows. */
  offers?: (item: T) => boolean;
}

/** Picks one of the things that an admin keeps, and says so while their list is not there. */
export function MasterEntry<T extends Administered>({
  reading,
  nameOf,
  offers = (item) => item.active,
  ...pick
}: Props<T>) {
  const online = useOnline();
  const isUnavailable = !reading.data && !pick.disabled;
  const choices = (reading.data ?? [])
    .filter((item) => offers(item) || item.id === pick.value)
    .map((item) => ({ value: item.id, label: item.active ? nameOf(item) : `${nameOf(item)} (inactive)` }));

  const onlinePlaceholder = reading.isError ? "Could not load the list" : "Loading…";
  const unavailableProps = {
    none: undefined,
    disabled: true,
    placeholder: online ? onlinePlaceholder : "Connect to load the list",
  };

  return (
    <Down gap="s">
      <PickEntry {...pick} choices={choices} {...(isUnavailable && unavailableProps)} />
      {isUnavailable && reading.isError && <RetryButton reading={reading} />}
    </Down>
  );
}
