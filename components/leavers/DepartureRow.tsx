import { router } from "expo-router";
import type { HolderRole } from "../../domain/model";
import { formatCount } from "../../domain/text";
import { MenuRow } from "../kit/MenuRow";
import { getHeldRecordsPath } from "./HeldRecordsScreen";
import { holderWords } from "./holderWords";

export function DepartureRow({ role, count }: { role: HolderRole; count: number }) {
  const { noun, nextStep } = holderWords[role];
  return (
    <MenuRow
      icon="user-x"
      tone="waiting"
      title={`${formatCount(count, "record")} whose ${noun} has left`}
      detail={nextStep}
      onPress={() => router.navigate(getHeldRecordsPath(role))}
    />
  );
}
