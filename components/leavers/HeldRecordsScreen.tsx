import { hasAnyRole, type Person } from "../../domain/access";
import { HOLDER_ROLES } from "../../domain/holders";
import {
  getDepartedHolderLookups,
  getDepartedRequesterLookups,
  getHeldRecordLookups,
} from "../../domain/lookups/holders";
import type { RecordLookups } from "../../domain/lookups/records";
import type { HolderRole } from "../../domain/model";
import { useList } from "../../lib/reading/hooks";
import { useViewer } from "../../lib/session/viewer";
import { space } from "../../lib/tokens";
import { RerouteOffer } from "../approvals/RerouteOffer";
import { EmptyState } from "../kit/EmptyState";
import { Page } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { Txt } from "../kit/Txt";
import { RecordRow } from "../lists/RecordRow";
import { UnknownPage } from "../shell/Unavailable";
import { describeNextStep, holderWords } from "./holderWords";

export const getHeldRecordsPath = (role: HolderRole, userId?: string) =>
  userId ? `/held/${role}?userId=${userId}` : `/held/${role}`;

/** Null if `viewer` has no part in these records. */
function getLookups(viewer: Person, role: HolderRole, userId?: string): RecordLookups | null {
  if (hasAnyRole(viewer, "admin")) return userId ? getHeldRecordLookups(userId, role) : getDepartedHolderLookups(role);
  if (userId) return null;
  if (role === "buyer" && hasAnyRole(viewer, "buyer")) return getDepartedHolderLookups(role);
  return role === "requester" && hasAnyRole(viewer, "hod") ? getDepartedRequesterLookups(viewer) : null;
}

/** The records that the user `userId` holds in a role. Without `userId`, those of everyone who has left it. */
export function HeldRecordsScreen({ roleName, userId }: { roleName: string; userId?: string }) {
  const viewer = useViewer();
  const role = HOLDER_ROLES.find((name) => name === roleName);
  const lookups = role && getLookups(viewer, role, userId);
  const list = useList(lookups ?? []);
  if (!role || !lookups) return <UnknownPage />;

  const { noun } = holderWords[role];
  const header = !userId && (
    <>
      <Txt as="detail" style={{ marginBottom: space.s }}>
        {describeNextStep(role, viewer)}.
      </Txt>
      {role === "hod" && <RerouteOffer lookups={lookups} />}
    </>
  );
  return (
    <Page title={userId ? `Held as ${noun}` : `The ${noun} has left`}>
      <PagedList
        list={list}
        what="these records"
        header={header}
        row={(record) => <RecordRow record={record} />}
        empty={<EmptyState icon="check" message="Nothing is waiting" />}
      />
    </Page>
  );
}
