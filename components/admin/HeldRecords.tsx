import { router } from "expo-router";
import { use, useRef } from "react";
import { View } from "react-native";
import { getHeldRecordLookups } from "../../domain/lookups/holders";
import type { HolderRole, User } from "../../domain/model";
import { formatCount } from "../../domain/text";
import { useCount } from "../../lib/reading/hooks";
import { Callout } from "../kit/Callout";
import { Caption, RowsCard } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";
import { ScrollIntoViewContext } from "../kit/Scroller";
import { getHeldRecordsPath } from "../leavers/HeldRecordsScreen";
import { holderWords } from "../leavers/holderWords";

const useHeldCounts = ({ id }: User) =>
  [
    { role: "requester", query: useCount(getHeldRecordLookups(id, "requester")) },
    { role: "hod", query: useCount(getHeldRecordLookups(id, "hod")) },
    { role: "buyer", query: useCount(getHeldRecordLookups(id, "buyer")) },
  ] as const;

type HeldCount = ReturnType<typeof useHeldCounts>[number];

const formatHeldCount = ({ role, query }: HeldCount) =>
  `${formatCount(query.data ?? 0, "record")} as ${holderWords[role].noun}`;

export function HeldRecordsCard({ user }: { user: User }) {
  const heldCounts = useHeldCounts(user).filter(({ query }) => query.data);
  if (heldCounts.length === 0) return null;
  return (
    <>
      <Caption>Open work</Caption>
      <RowsCard>
        {heldCounts.map((heldCount) => (
          <MenuRow
            key={heldCount.role}
            title={formatHeldCount(heldCount)}
            onPress={() => router.navigate(getHeldRecordsPath(heldCount.role, user.id))}
          />
        ))}
      </RowsCard>
    </>
  );
}

function describeDeparture(heldCounts: HeldCount[], headedDepartmentCount: number) {
  if (heldCounts.some(({ query }) => query.isError)) return { message: "Could not check what they hold" };
  if (heldCounts.some(({ query }) => query.data === undefined)) {
    return { tone: "quiet", message: "Checking what they hold…" } as const;
  }
  const lines = heldCounts
    .filter(({ query }) => query.data)
    .map((heldCount) => `${formatHeldCount(heldCount)}. ${holderWords[heldCount.role].nextStep}.`);
  if (headedDepartmentCount > 0)
    lines.push(`${formatCount(headedDepartmentCount, "department")} will need a new head.`);
  return lines.length > 0
    ? { message: "They still have open work", help: lines.join("\n") }
    : ({ tone: "quiet", message: "They leave no open work" } as const);
}

/** What `user` would leave behind by losing `lostRoles`. It scrolls into view, because it ends a long sheet. */
export function DepartureNotice({ user, lostRoles }: { user: User; lostRoles: HolderRole[] }) {
  const view = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  const heldCounts = useHeldCounts(user).filter(({ role }) => lostRoles.includes(role));
  return (
    <View ref={view} collapsable={false} onLayout={() => view.current && scrollIntoView?.(view.current)}>
      <Callout {...describeDeparture(heldCounts, lostRoles.includes("hod") ? user.headedDepartmentIds.length : 0)} />
    </View>
  );
}
