import { allOf, usersMatching } from "../../domain/lookups/administered";
import { wordSearch } from "../../domain/search";
import { fieldLabels } from "../../domain/words/labels";
import type { Binding } from "../../lib/forms/useCheckedForm";
import { useList, useOne } from "../../lib/reading/hooks";
import { useDebouncedSearch } from "../../lib/useSearch";
import { ActionButton } from "../kit/ActionButton";
import { EntryFrame, entryStyles } from "../kit/EntryFrame";
import { Across, Down } from "../kit/layout";
import { Loaded, LoadMoreButton } from "../kit/Loaded";
import { MenuRow } from "../kit/MenuRow";
import { SearchEntry } from "../kit/SearchEntry";
import { Txt } from "../kit/Txt";

const RESULTS_PAGE_SIZE = 4;

function UserResults({ searchText, onSelect }: { searchText: string; onSelect: (userId: string) => void }) {
  const search = useDebouncedSearch(searchText, wordSearch);
  const results = useList([search ? usersMatching(search) : allOf("users")], RESULTS_PAGE_SIZE);
  return (
    <Down>
      <Loaded reading={results} what="the users">
        {(users) => {
          const activeUsers = users.filter(({ active }) => active);
          if (activeUsers.length === 0 && !results.hasNextPage) return <Txt as="detail">Nobody matches</Txt>;
          return activeUsers.map(({ id, displayName, email }) => (
            <MenuRow key={id} title={displayName} detail={email} onPress={() => onSelect(id)} />
          ));
        }}
      </Loaded>
      <LoadMoreButton list={results} />
    </Down>
  );
}

interface Props {
  userIdField: Binding<string | null>;
  /** A field of the form, so that it can refuse a name that was typed but not selected. */
  searchField: Binding<string>;
}

/** Searches on the server, because a dropdown would have to read every user. */
export function HodPicker({ userIdField, searchField }: Props) {
  const user = useOne("users", userIdField.value).data;

  function selectUser(userId: string) {
    searchField.onChange("");
    userIdField.onChange(userId);
  }

  if (userIdField.value === null) {
    return (
      <>
        <EntryFrame
          label={fieldLabels.hodUserId}
          hint="Until one is chosen, nothing can be submitted in this department."
          error={searchField.error}
          summons={searchField.summons}
        >
          <SearchEntry
            label="Search users"
            placeholder="Name or e-mail"
            value={searchField.value}
            onChange={searchField.onChange}
          />
        </EntryFrame>
        <UserResults searchText={searchField.value} onSelect={selectUser} />
      </>
    );
  }

  return (
    <EntryFrame label={fieldLabels.hodUserId} hint="They get the HOD role, and decide this department's purchases.">
      <Across style={[entryStyles.box, { paddingRight: 0 }]}>
        <Txt fill>{user?.displayName ?? "Loading…"}</Txt>
        <ActionButton
          small
          look="link"
          label="Change"
          accessibilityLabel="Change the head of department"
          onPress={() => userIdField.onChange(null)}
        />
      </Across>
    </EntryFrame>
  );
}
