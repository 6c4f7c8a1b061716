import { router } from "expo-router";
import { useState } from "react";
import { hasAnyRole, isAuditor } from "../../domain/access";
import type { Role } from "../../domain/model";
import { joinWithDots } from "../../domain/text";
import { roleLabels } from "../../domain/words/labels";
import { useWarmUpCallback } from "../../lib/commands/useWarmUp";
import { useDepartment } from "../../lib/reading/masterData";
import { useHasUnseenUpdates } from "../../lib/reading/updates";
import { PinnedCopiesContext } from "../../lib/reading/useScreenOptions";
import { useSearchText } from "../../lib/search/useSearch";
import { useViewer } from "../../lib/session/viewer";
import { space } from "../../lib/tokens";
import { AlertsOffer } from "../alerts/AlertsOffer";
import { IconButton } from "../kit/IconButton";
import { VStack, surfaces } from "../kit/layout";
import { TabPage } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { SearchField } from "../kit/SearchField";
import { AdminCards } from "./AdminCards";
import { BuyerCards } from "./BuyerCards";
import { CountCards, HomeStaleness } from "./CountCards";
import { DecidedCard } from "./DecidedCard";
import { DeparturesCard } from "./DeparturesCard";
import { FinanceCards } from "./FinanceCards";
import { NextSteps } from "./NextSteps";
import { OversightCard } from "./OversightCard";
import { PendingCard } from "./PendingCard";
import { SearchResults } from "./SearchResults";

/** More would be cut off in the header. Account lists them all. */
const MAX_NAMED_ROLE_COUNT = 2;

const summarizeRoles = (roles: Role[]) =>
  roles.length > MAX_NAMED_ROLE_COUNT
    ? `${roles.length} roles`
    : joinWithDots(...roles.map((role) => roleLabels[role]));

export function HomeScreen() {
  const viewer = useViewer();
  const department = useDepartment(viewer.departmentId).data;
  const unseen = useHasUnseenUpdates();
  const [typedText, setTypedText] = useState("");
  const searchText = useSearchText(typedText);
  const warmUpSearch = useWarmUpCallback("searchRecords");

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
      above={joinWithDots(department?.name, summarizeRoles(viewer.roles))}
      trailing={buttons}
    >
      <VStack style={[surfaces.column, { paddingBottom: space.xs }]}>
        <SearchField
          label="Search"
          placeholder="Number, item, person or order ID"
          value={typedText}
          onChange={setTypedText}
          onFocus={warmUpSearch}
        />
      </VStack>
      {searchText ? (
        <SearchResults text={searchText} />
      ) : (
        <PinnedCopiesContext value={true}>
          <Scroller refreshable>
            <HomeStaleness />
            <AlertsOffer />
            {hasAnyRole(viewer, "hod") && <PendingCard />}
            <DeparturesCard />
            {hasAnyRole(viewer, "buyer") && <BuyerCards />}
            {hasAnyRole(viewer, "finance") && <FinanceCards />}
            {hasAnyRole(viewer, "requester") && (
              <CountCards caption="Raised by you" views={["my-nfas", "my-requests", "sent-back"]} />
            )}
            {hasAnyRole(viewer, "requester") && <NextSteps />}
            {hasAnyRole(viewer, "hod") && <DecidedCard />}
            {hasAnyRole(viewer, "admin") && <AdminCards />}
            {isAuditor(viewer) && <OversightCard />}
          </Scroller>
        </PinnedCopiesContext>
      )}
    </TabPage>
  );
}
