import { router } from "expo-router";
import { hasAnyRole, isAuditor } from "../../domain/access";
import { getRecordSearchLookups } from "../../domain/lookups/records";
import { recordSearch, type Search } from "../../domain/search";
import { joinWithDots } from "../../domain/text";
import { roleLabels } from "../../domain/words/labels";
import { useList, useOne } from "../../lib/reading/hooks";
import { useHasUnseenUpdates } from "../../lib/reading/updates";
import { PinnedCopiesContext } from "../../lib/reading/useScreenOptions";
import { useViewer } from "../../lib/session/viewer";
import { space } from "../../lib/tokens";
import { useSearch } from "../../lib/useSearch";
import { EmptyState } from "../kit/EmptyState";
import { IconButton } from "../kit/IconButton";
import { VStack, surfaces } from "../kit/layout";
import { TabPage } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { Scroller } from "../kit/Scroller";
import { SearchField } from "../kit/SearchField";
import { RecordRow } from "../lists/RecordRow";
import { BuyerCards } from "./BuyerCards";
import { CountCards, HomeStaleness } from "./CountCards";
import { DecidedCard } from "./DecidedCard";
import { NextSteps } from "./NextSteps";
import { OversightCard } from "./OversightCard";
import { PendingCard } from "./PendingCard";

function Matches({ search }: { search: Search }) {
  return (
    <PagedList
      list={useList(getRecordSearchLookups(search, useViewer()))}
      what="the search results"
      row={(record) => <RecordRow record={record} />}
      empty={
        <EmptyState
          icon="search"
          message="Nothing matches"
          help="Try a number, an order ID, or the start of a word in the title or a line."
        />
      }
    />
  );
}

export function HomeScreen() {
  const viewer = useViewer();
  const department = useOne("departments", viewer.departmentId).data;
  const unseen = useHasUnseenUpdates();
  const { entry, search } = useSearch(recordSearch);

  const buttons = (
    <>
      <IconButton
        outlined
        icon="bell"
        size={18}
        marked={unseen}
        label={unseen ? "Updates, with unread ones" : "Updates"}
        onPress={() => router.navigate("/updates")}
      />
      <IconButton outlined icon="user" size={18} label="Account" onPress={() => router.navigate("/account")} />
    </>
  );

  return (
    <TabPage
      title={viewer.displayName}
      above={joinWithDots(department?.name, ...viewer.roles.map((role) => roleLabels[role]))}
      trailing={buttons}
    >
      <VStack style={[surfaces.column, { paddingBottom: space.xs }]}>
        <SearchField label="Search" placeholder="Number, title or order ID" {...entry} />
      </VStack>
      {search ? (
        <Matches search={search} />
      ) : (
        <PinnedCopiesContext value={true}>
          <Scroller refreshable>
            <HomeStaleness />
            {hasAnyRole(viewer, "hod") && <PendingCard />}
            {hasAnyRole(viewer, "buyer") && <BuyerCards />}
            {hasAnyRole(viewer, "finance") && (
              <CountCards caption="Across the company" views={["all-open", "closed-this-month"]} />
            )}
            {hasAnyRole(viewer, "requester") && (
              <CountCards caption="Raised by you" views={["my-nfas", "my-requests", "sent-back"]} />
            )}
            {hasAnyRole(viewer, "requester") && <NextSteps />}
            {hasAnyRole(viewer, "hod") && <DecidedCard />}
            {isAuditor(viewer) && <OversightCard />}
          </Scroller>
        </PinnedCopiesContext>
      )}
    </TabPage>
  );
}
