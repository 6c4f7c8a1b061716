import { allOf, usersMatching } from "../../domain/lookups/administered";
import { wordSearch } from "../../domain/search";
import { fieldLabels } from "../../domain/words/labels";
import type { Binding } from "../../lib/forms/useCheckedForm";
import { useList, useOne } from "../../lib/reading/hooks";
import { useSearch } from "../../lib/useSearch";
import { ActionButton } from "../kit/ActionButton";
import { EntryFrame, entryStyles } from "../kit/EntryFrame";
import { Across } from "../kit/layout";
import { Loaded, LoadMoreButton } from "../kit/Loaded";
import { MenuRow } from "../kit/MenuRow";
import { SearchEntry } from "../kit/SearchEntry";
import { Txt } from "../kit/Txt";

const RESULTS_PAGE_SIZE = 4;

function UserSearch({ onSelect }: { onSelect: (userId: string) => void }) {
  const { entry, search } = useSearch(wordSearch);
  const results = useList([search ? usersMatching(search) : allOf("users")], RESULTS_PAGE_SIZE);
  return (
    <>
      <SearchEntry label="Search users" placeholder="Name or e-mail" {...entry} />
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
    </>
  );
}

/** Searches on the server, because a dropdown would have to read every user. */
export function HodPicker({ value: userId, onChange }: Binding<string | null>) {
  const user = useOne("users", userId).data;
  return (
    <EntryFrame label={fieldLabels.hodUserId} hint="They get the HOD role, and decide this department's purchases.">
      {userId === null ? (
        <UserSearch onSelect={onChange} />
      ) : (
        <Across style={[entryStyles.box, { paddingRight: 0 }]}>
          <Txt fill>{user?.displayName ?? "Loading…"}</Txt>
          <ActionButton
            small
            look="link"
            label="Change"
            accessibilityLabel="Change the head of department"
            onPress={() => onChange(null)}
          />
        </Across>
      )}
    </EntryFrame>
  );
}
