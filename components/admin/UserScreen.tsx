import { useState } from "react";
import { isActiveHod } from "../../domain/access";
import type { User } from "../../domain/model";
import { PASSWORD_LINK_HELP } from "../../domain/words/invitation";
import { usePasswordLink } from "../../lib/admin/usePasswordLink";
import { useUser } from "../../lib/reading/masterData";
import { AwayCard } from "../approvals/AwayCard";
import { ActionButton } from "../kit/ActionButton";
import { SheetHost } from "../kit/BottomSheet";
import { HStack } from "../kit/layout";
import { Loaded, Staleness } from "../kit/Loaded";
import { Page } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { Txt } from "../kit/Txt";
import { ProfileCard } from "../session/ProfileCard";
import { UnavailableRecord } from "../shell/Unavailable";
import { FormerApproverOffer } from "./FormerApproverOffer";
import { HeldRecordsCard } from "./HeldRecords";
import { UserEditor } from "./UserEditor";

function UserDetails({ user }: { user: User }) {
  const passwordLink = usePasswordLink();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ProfileCard user={user}>
        <HStack wrap>
          <ActionButton small online icon="edit-2" label="Edit" onPress={() => setIsEditing(true)} />
          {user.active && (
            <ActionButton
              small
              online
              icon="mail"
              label="Send password link"
              loading={passwordLink.isPending}
              onPress={() => passwordLink.mutate(user)}
            />
          )}
        </HStack>
        {user.active && <Txt as="fine">{PASSWORD_LINK_HELP}</Txt>}
      </ProfileCard>
      {isActiveHod(user) ? <AwayCard hod={user} /> : <FormerApproverOffer user={user} />}
      <HeldRecordsCard user={user} />
      {isEditing && (
        <SheetHost>
          <UserEditor item={user} onClose={() => setIsEditing(false)} />
        </SheetHost>
      )}
    </>
  );
}

export function UserScreen({ userId }: { userId: string }) {
  const query = useUser(userId);
  return (
    <Page title="User">
      <Scroller refreshable>
        <Staleness query={query} />
        <Loaded query={query} what="this user">
          {(user) => (user ? <UserDetails user={user} /> : <UnavailableRecord />)}
        </Loaded>
      </Scroller>
    </Page>
  );
}
