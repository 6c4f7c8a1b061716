import { useRecordSearch } from "../../lib/search/useSearch";
import { EmptyState } from "../kit/EmptyState";
import { PagedList } from "../kit/PagedList";
import { RecordRow } from "../lists/RecordRow";

export function SearchResults({ text }: { text: string }) {
  return (
    <PagedList
      list={useRecordSearch(text)}
      what="the search results"
      row={(record) => <RecordRow record={record} />}
      empty={
        <EmptyState
          icon="search"
          message="Nothing matches"
          help="Try a number, an item, a person, a seller, an order ID, or an invoice or budget reference."
        />
      }
    />
  );
}
