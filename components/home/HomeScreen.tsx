import { router } from "expo-router";
import { holds, isAuditor } from "../../domain/access";
import { recordsMatching } from "../../domain/lookups/records";
import { recordSearch, type Search } from "../../domain/search";
import { dotted } from "../../domain/text";
import { roleLabels } from "../../domain/words/labels";
import { useList, useOne } from "../../lib/reading/hooks";
import { useHasUnseenUpdates } from "../../lib/reading/updates";
import { useViewer } from "../../lib/session/viewer";
import { space } from "../../lib/tokens";
import { useSearch } from "../../lib/useSearch";
import { Blank } from "../kit/Blank";
import { GlyphButton } from "../kit/GlyphButton";
import { Down, surfaces } from "../kit/layout";
import { TabPage } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { Scroller } from "../kit/Scroller";
import { SearchEntry } from "../kit/SearchEntry";
import { RecordRow } from "../lists/RecordRow";
import { CountCards, HomeStaleness } from "./CountCards";
import { NextSteps } from "./NextSteps";
import { OversightCard } from "./OversightCard";
import { PendingCard } from "./PendingCard";

function Matches({ search }: { search: Search }) {
  return (
    <PagedList
      list={useList(recordsMatching(search, useViewer()))}
      what="the search results"
      row={(record) => <RecordRow record={record} />}
      empty={
        <Blank
          glyph="search"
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
      <GlyphButton
        ringed
        glyph="bell"
        size={18}
        marked={unseen}
        label={unseen ? "Updates, with unread ones" : "Updates"}
        onPress={() => router.navigate("/updates")}
      />
      <GlyphButton ringed glyph="user" size={18} label="Account" onPress={() => router.navigate("/account")} />
    </>
  );

  return (
    <TabPage
      title={viewer.displayName}
      above={dotted(department?.name, ...viewer.roles.map((role) => roleLabels[role]))}
      trailing={buttons}
    >
      <Down style={[surfaces.column, { paddingBottom: space.xs }]}>
        <SearchEntry label="Search" placeholder="Number, title or order ID" {...entry} />
      </Down>
      {search ? (
        <Matches search={search} />
      ) : (
        <Scroller refreshable>
          <HomeStaleness />
          {holds(viewer, "hod") && <PendingCard />}
          {holds(viewer, "buyer") && <CountCards caption="Buying" views={["ready-to-order", "open-orders"]} />}
          {holds(viewer, "finance") && (
            <CountCards caption="Across the company" views={["all-open", "closed-this-month"]} />
          )}
          {holds(viewer, "requester") && (
            <CountCards caption="Raised by you" views={["my-nfas", "my-requests", "sent-back"]} />
          )}
          {holds(viewer, "requester") && <NextSteps />}
          {isAuditor(viewer) && <OversightCard />}
        </Scroller>
      )}
    </TabPage>
  );
}
