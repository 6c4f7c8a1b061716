import { useState } from "react";
import { isActiveHod } from "../../domain/access";
import { waitingWith } from "../../domain/lookups/records";
import type { User } from "../../domain/model";
import { usePasswordLink } from "../../lib/admin/usePasswordLink";
import { useOne } from "../../lib/reading/hooks";
import { AwayCard } from "../approvals/AwayCard";
import { RerouteOffer } from "../approvals/RerouteOffer";
import { ActionButton } from "../kit/ActionButton";
import { Across } from "../kit/layout";
import { Loaded, Staleness } from "../kit/Loaded";
import { Page } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { ProfileCard } from "../session/ProfileCard";
import { UnavailableRecord } from "../shell/Unavailable";
import { UserEditor } from "./UserEditor";

function UserDetails({ user }: { user: User }) {
  const passwordLink = usePasswordLink();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ProfileCard user={user}>
        <Across wrap>
          <ActionButton small online glyph="edit-2" label="Edit" onPress={() => setIsEditing(true)} />
          {user.active && (
            <ActionButton
              small
              online
              glyph="mail"
              label="Send password link"
              busy={passwordLink.isPending}
              onPress={() => passwordLink.mutate(user.email)}
            />
          )}
        </Across>
      </ProfileCard>
      {isActiveHod(user) ? (
        <AwayCard hod={user} />
      ) : (
        <RerouteOffer waiting={waitingWith(user.id)} where={`with ${user.displayName}`} label="Reroute" />
      )}
      {isEditing && <UserEditor item={user} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function UserScreen({ userId }: { userId: string }) {
  const query = useOne("users", userId);
  return (
    <Page title="User">
      <Scroller refreshable>
        <Staleness reading={query} />
        <Loaded reading={query} what="this user">
          {(user) => (user ? <UserDetails user={user} /> : <UnavailableRecord />)}
        </Loaded>
      </Scroller>
    </Page>
  );
}
