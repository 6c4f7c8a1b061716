import type { Administered } from "../../domain/model";
import { useOnline } from "../../lib/device/useOnline";
import type { QueryResult } from "../../lib/reading/hooks";
import { VStack } from "./layout";
import { RetryButton } from "./Loaded";
import { SelectField, type SelectFieldProps } from "./SelectField";

interface Props<T> extends Omit<SelectFieldProps, "choices"> {
  query: QueryResult<T[]>;
  getName: (item: T) => string;
  /** Which items are offered; by default the active ones. The chosen one always shows. */
  filter?: (item: T) => boolean;
}

/** Picks one of the things that an admin keeps, and says so while their list is not there. */
export function MasterDataField<T extends Administered>({
  query,
  getName,
  filter = (item) => item.active,
  ...pick
}: Props<T>) {
  const online = useOnline();
  const isUnavailable = !query.data && !pick.disabled;
  const choices = (query.data ?? [])
    .filter((item) => filter(item) || item.id === pick.value)
    .map((item) => ({ value: item.id, label: item.active ? getName(item) : `${getName(item)} (inactive)` }));

  const onlinePlaceholder = query.isError ? "Could not load the list" : "Loading…";
  const unavailableProps = {
    none: undefined,
    disabled: true,
    placeholder: online ? onlinePlaceholder : "Connect to load the list",
  };

  return (
    <VStack gap="s">
      <SelectField {...pick} choices={choices} {...(isUnavailable && unavailableProps)} />
      {isUnavailable && query.isError && <RetryButton query={query} />}
    </VStack>
  );
}
