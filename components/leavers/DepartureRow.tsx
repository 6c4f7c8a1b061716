import { router } from "expo-router";
import type { HolderRole } from "../../domain/model";
import { formatCount } from "../../domain/text";
import { useViewer } from "../../lib/session/viewer";
import { MenuRow } from "../kit/MenuRow";
import { getHeldRecordsPath } from "./HeldRecordsScreen";
import { describeNextStep, holderWords } from "./holderWords";

export function DepartureRow({ role, count }: { role: HolderRole; count: number }) {
  const viewer = useViewer();
  const { noun } = holderWords[role];
  return (
    <MenuRow
      icon="user-x"
      tone="waiting"
      title={`${formatCount(count, "record")} whose ${noun} has left`}
      detail={describeNextStep(role, viewer)}
      onPress={() => router.navigate(getHeldRecordsPath(role))}
    />
  );
}
