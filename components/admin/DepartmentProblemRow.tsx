import type { DepartmentProblem } from "../../domain/routingProblems";
import { MenuRow } from "../kit/MenuRow";

const causeStyles = {
  "no-head": { tone: "bad", icon: "alert-circle", detail: "No approver. Name an active head of department." },
  "no-backup-for-absence": {
    tone: "waiting",
    icon: "calendar",
    detail: "No backup while its head is away. Submissions wait.",
  },
  "no-backup-for-own-purchases": {
    tone: "waiting",
    icon: "corner-left-up",
    detail: "No backup to decide its head's own purchases.",
  },
} as const;

export function DepartmentProblemRow({ department, cause, onPress }: DepartmentProblem & { onPress: () => void }) {
  return <MenuRow title={department.name} {...causeStyles[cause]} onPress={onPress} />;
}
