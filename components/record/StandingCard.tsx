import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { formatMoment, formatNearDay } from "../../domain/days";
import { getApprovedLines } from "../../domain/derivedFields";
import type { AnyRecord, Instant } from "../../domain/model";
import type { Route } from "../../domain/routing";
import { joinWithDots } from "../../domain/text";
import { MILESTONES, milestonesReached, describeStatus } from "../../domain/words/standing";
import { useViewer } from "../../lib/session/viewer";
import { palette, space, tones } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { Callout } from "../kit/Callout";
import { HStack, Card, Divider, VStack } from "../kit/layout";
import { Txt } from "../kit/Txt";
import { Seal } from "./Seal";

function Approval({ record, now }: { record: AnyRecord; now: Instant }) {
  if (record.approvedAt === null || record.status === "cancelled") return null;
  const approvedShare =
    record.kind === "pr" &&
    record.declinedLineIds.length > 0 &&
    `${getApprovedLines(record).length} of ${record.lines.length} lines`;
  return (
    <>
      <HStack gap="m">
        <Seal size={40} />
        <VStack fill>
          <Txt as="strong">Approved by {record.hodName}</Txt>
          <Txt as="detail">{joinWithDots(formatMoment(record.approvedAt, now), approvedShare)}</Txt>
        </VStack>
      </HStack>
      <Divider />
    </>
  );
}

function Progress({ reachedCount }: { reachedCount: number }) {
  const lastMilestone = MILESTONES[reachedCount - 1] ?? "not submitted";
  const label = `Progress: ${reachedCount} of ${MILESTONES.length} steps, ${lastMilestone}`;
  return (
    <HStack accessible role="img" aria-label={label} wrap gap="xs">
      {MILESTONES.map((milestone, index) => (
        <VStack key={milestone} gap="xs" style={styles.milestone}>
          <View style={[styles.bar, index < reachedCount && styles.reached]} />
          <Txt as="fine" color={index < reachedCount ? palette.ink : undefined}>
            {milestone}
          </Txt>
        </VStack>
      ))}
    </HStack>
  );
}

type Props = PropsWithChildren<{ record: AnyRecord; route?: Route | null }>;

/** The record's approval and progress, who has it, and what happens next. */
export function StandingCard({ record, route, children }: Props) {
  const viewer = useViewer();
  const now = useNow();
  const reachedCount = record.kind === "pr" ? milestonesReached[record.status] : null;
  const approver = [route?.approver, route?.standsInFor].find((person) => person?.id === record.hodId);

  return (
    <Card gap="m">
      <Approval record={record} now={now} />
      {reachedCount !== null && <Progress reachedCount={reachedCount} />}
      <Txt>{describeStatus(record, viewer, now)}</Txt>
      {approver?.awayUntil && (
        <Txt as="label" color={tones.waiting.ink}>
          {approver.id === viewer.id ? "You are" : `${approver.name} is`} away through{" "}
          {formatNearDay(approver.awayUntil, now)}.
        </Txt>
      )}
      {route === null && (
        <Callout
          tone="bad"
          icon="alert-circle"
          message={`${record.departmentName} now has no approver for this`}
          help="An administrator needs to name one, then reroute it."
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  milestone: { flexGrow: 1 },
  bar: { height: space.xs, borderRadius: 2, backgroundColor: palette.edge },
  reached: { backgroundColor: palette.action },
});
